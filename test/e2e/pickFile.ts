import type { Page } from '@playwright/test';

import { getControl } from './preview';

/** Presses the button `buttonName` and answers the file input with a file that holds `text`. */
export async function pickFile(page: Page, buttonName: string, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await getControl(page, buttonName).click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}
