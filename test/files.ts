/** The device's files under Jest, with its share sheet and its file picker. */
export const files = {
  /** Contents by address. */
  stored: new Map(),
  /** What the share sheet was given, oldest first: `{ name, content, mimeType }`. */
  shared: [],
  /** The content of the file that the user will pick, or null to cancel. */
  toPick: null,

  reset() {
    files.stored.clear();
    Object.assign(files, { shared: [], toPick: null });
  },
};

class Path {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get contents() {
    return [...files.stored.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }

  get exists() {
    return this.contents.length > 0;
  }

  delete() {
    if (!this.exists) throw new Error('path does not exist');
    for (const uri of this.contents) files.stored.delete(uri);
  }
}

class Directory extends Path {
  create() {}
}

class File extends Path {
  get size() {
    return Buffer.byteLength(files.stored.get(this.uri));
  }

  write(content) {
    files.stored.set(this.uri, content);
  }

  async text() {
    return Buffer.from(files.stored.get(this.uri)).toString();
  }
}

export const fileSystem = { Directory, File, Paths: { cache: new Directory('file:///cache') } };

export const sharing = {
  async shareAsync(uri, { mimeType }) {
    files.shared.push({ name: uri.split('/').at(-1), content: files.stored.get(uri), mimeType });
  },
};

export const documentPicker = {
  async getDocumentAsync() {
    if (files.toPick === null) return { canceled: true, assets: null };
    const uri = 'file:///picked';
    files.stored.set(uri, files.toPick);
    return { canceled: false, assets: [{ uri }] };
  },
};
