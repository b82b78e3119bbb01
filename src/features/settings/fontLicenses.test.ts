import { readFileSync } from 'node:fs';

import { FONT_NOTICES, OPEN_FONT_LICENSE_TEXT } from './fontLicenses';
import { dependencies } from '../../../package.json';

const FONT_PACKAGES = Object.keys(dependencies).filter((name) =>
  name.startsWith('@expo-google-fonts/'),
);

/** Removes line wrapping and horizontal rules. */
function normalizeText(text: string): string {
  return text.replace(/(\s|-{10,})+/g, ' ').trim();
}

test.each(FONT_PACKAGES)('contains the licence of %s word for word', (packageName) => {
  const expectedText = readFileSync(`node_modules/${packageName}/LICENSE_FONT`, 'utf8');

  const texts = FONT_NOTICES.map(({ notice }) => `${notice}\n${OPEN_FONT_LICENSE_TEXT}`);

  expect(texts.map(normalizeText)).toContain(normalizeText(expectedText));
});
