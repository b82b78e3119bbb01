import type { ExportedFile, FileServices, PickedFile } from '@/shared/services/fileServices';

async function downloadFile({ name, text }: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function openFileInput(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** Stands in for the share sheet with a download, and for the file picker with a file input. */
export function createBrowserFileServices(): FileServices {
  return { shareFile: downloadFile, pickFile: openFileInput };
}
