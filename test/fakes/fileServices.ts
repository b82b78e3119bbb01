import type { ExportedFile, PickedFile } from '@/shared/services/fileServices';

export function buildPickedFile(text: string, sizeBytes = Buffer.byteLength(text)) {
  return { sizeBytes, readText: jest.fn(async () => text) };
}

/** The picker is cancelled unless a test calls `pickFile.mockResolvedValue`. */
export function createFakeFileServices() {
  return {
    shareFile: jest.fn(async (_file: ExportedFile) => undefined),
    pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
  };
}
