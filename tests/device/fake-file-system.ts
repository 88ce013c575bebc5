/** expo-file-system's classes, over a map from each URI to its bytes. */
export const disk = new Map();

export const Paths = {
  document: { uri: 'file:///app/documents' },
  cache: { uri: 'file:///app/cache' },
};

const urisUnder = (uri) => [...disk.keys()].filter((each) => `${each}/`.startsWith(`${uri}/`));

/** Whether that text can be read in any file. */
export const diskShows = (text) => [...disk.values()].some((bytes) => bytes.includes(text));

export class File {
  static createDownloadTask = jest.fn((_url, file) => ({
    downloadAsync: async () => file.write('downloaded'),
  }));

  size = 1;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
  }

  get exists() {
    return urisUnder(this.uri).length > 0;
  }

  get lastModified() {
    return [...disk.keys()].indexOf(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error('No such file');
    for (const uri of urisUnder(this.uri)) disk.delete(uri);
  }

  async bytes() {
    if (!this.exists) throw new Error('No such file');
    return Uint8Array.from(disk.get(this.uri));
  }

  write(content) {
    disk.set(this.uri, Buffer.from(content));
  }
}

export class Directory extends File {
  create = jest.fn();

  list() {
    return urisUnder(this.uri).map((uri) => new File(uri));
  }
}
