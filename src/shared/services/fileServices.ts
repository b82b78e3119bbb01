export interface ExportedFile {
  name: string;
  type: 'json' | 'csv';
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileServices {
  /** Opens the share sheet. The platforms do not report whether the user kept the file. */
  shareFile: (file: ExportedFile) => Promise<void>;
  /** Opens the file picker. Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
