export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface Files {
  /** Opens the share sheet. Resolves in the same way whether the file was sent or not. */
  shareExport(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the picker is cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's own temporary copies of exports. */
  deleteExports(): Promise<void>;
}
