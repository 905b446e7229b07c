// An in-memory expo-file-system that throws where the real one does.

export const textByUri = new Map();
const directoryUris = new Set();

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

export function resetFileSystem() {
  textByUri.clear();
  directoryUris.clear();
  directoryUris.add(Paths.cache.uri).add(Paths.document.uri);
}

class Entry {
  constructor(parent, name) {
    this.parent = parent;
    this.name = name;
  }

  get uri() {
    return `${this.parent.uri}/${this.name}`;
  }

  assertExists() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
  }

  assertCreatable({ overwrite = false } = {}) {
    if (!directoryUris.has(this.parent.uri)) throw new Error(`${this.parent.uri} does not exist.`);
    if (this.exists && !overwrite) throw new Error(`${this.uri} already exists.`);
  }
}

export class Directory extends Entry {
  get exists() {
    return directoryUris.has(this.uri);
  }

  create(options) {
    this.assertCreatable(options);
    directoryUris.add(this.uri);
  }

  delete() {
    this.assertExists();
    directoryUris.delete(this.uri);
    for (const uri of textByUri.keys()) {
      if (uri.startsWith(`${this.uri}/`)) textByUri.delete(uri);
    }
  }
}

export class File extends Entry {
  static pickFileAsync = jest.fn();

  get exists() {
    return textByUri.has(this.uri);
  }

  get size() {
    return Buffer.byteLength(this.textSync());
  }

  create(options) {
    this.assertCreatable(options);
    this.write('');
  }

  write(text) {
    textByUri.set(this.uri, text);
  }

  textSync() {
    this.assertExists();
    return textByUri.get(this.uri);
  }

  async text() {
    return this.textSync();
  }

  async move(directory) {
    const text = this.textSync();
    textByUri.delete(this.uri);
    this.parent = directory;
    this.create();
    this.write(text);
  }
}
