/** expo-file-system's classes, over a set of URIs. `move` is asynchronous, as the real one is. */
export const disk = new Set();

export const Paths = {
  document: { uri: 'file:///app/documents' },
  cache: { uri: 'file:///app/cache' },
};

export class File {
  size = 1;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
    this.extension = /\.\w+$/.exec(this.name)?.[0] ?? '';
  }

  get exists() {
    return [...disk].some((uri) => uri.startsWith(this.uri));
  }

  delete() {
    if (!this.exists) throw new Error('No such file');
    for (const uri of disk) if (uri.startsWith(this.uri)) disk.delete(uri);
  }

  async move(target) {
    await Promise.resolve();
    this.delete();
    disk.add(target.uri);
  }
}

export class Directory extends File {
  create = jest.fn();

  list() {
    return [...disk].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
}
