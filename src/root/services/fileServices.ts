import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { DAY_MS } from '@/domain/time';
import type { ExportedFile, FileServices, PickedFile } from '@/shared/services/fileServices';

const SHARE_OPTIONS = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** On Android the receiving app can read a shared file long after `shareAsync` resolves. */
const EXPORT_RETENTION_MS = DAY_MS;

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExpiredExports(): void {
  try {
    const directory = getExportDirectory();
    const cutoffMs = Date.now() - EXPORT_RETENTION_MS;
    for (const entry of directory.exists ? directory.list() : []) {
      if (entry instanceof File && (entry.lastModified ?? 0) < cutoffMs) entry.delete();
    }
  } catch {
    // A cache cleanup must not prevent the launch. The next launch retries it.
  }
}

async function shareFile({ name, type, text }: ExportedFile): Promise<void> {
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, SHARE_OPTIONS[type]);
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: mail and cloud apps often store JSON as `application/octet-stream`.
  const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
  return file && { sizeBytes: file.size, readText: () => file.text() };
}

export function createFileServices(): FileServices {
  deleteExpiredExports();
  return { shareFile, pickFile };
}
