export function createPickedFile(text) {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

export class FakeFiles {
  /** What `pickFile` resolves to. Null stands for a cancelled picker. */
  pickedFile = null;
  exportedFiles = [];

  async shareExport(fileName, text) {
    this.exportedFiles.push({ fileName, text });
  }

  async pickFile() {
    return this.pickedFile;
  }

  async deleteExports() {
    this.exportedFiles = [];
  }
}
