// An in-memory replacement for the parts of expo-file-system that the audio adapters use.

/** `files` maps a URI to its bytes. */
export const fileSystem = { files: new Map(), directories: new Set(), isFull: false };

export function resetFileSystem() {
  Object.assign(fileSystem, { files: new Map(), directories: new Set(), isFull: false });
}

export const Paths = { cache: { uri: 'file:///cache' } };

export class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  get exists() {
    return fileSystem.directories.has(this.uri);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    fileSystem.directories.add(this.uri);
  }

  delete() {
    if (!fileSystem.directories.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    for (const uri of fileSystem.files.keys()) if (uri.startsWith(this.uri)) fileSystem.files.delete(uri);
  }
}

export class File {
  constructor(directory, name) {
    this.directory = directory;
    this.uri = `${directory.uri}/${name}`;
  }

  get exists() {
    return fileSystem.files.has(this.uri);
  }

  write(bytes) {
    if (fileSystem.isFull || !this.directory.exists) throw new Error(`Cannot write ${this.uri}`);
    fileSystem.files.set(this.uri, bytes);
  }

  delete() {
    if (!fileSystem.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}
