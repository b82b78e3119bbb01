import type { FileServices } from '@/shared/services/fileServices';

export function createFileServices(): FileServices {
  return {};
}
