/** The device's files under Jest, with its share sheet and its pickers. */
export const files = {
  /** Contents by address. */
  stored: new Map(),
  /** What reached the share sheet or the user's folder, oldest first: `{ name, content }`. */
  shared: [],
  /** The content of the file that the user will pick, or null to cancel. */
  toPick: null,
  /** How often the user was asked where to save, and whether they cancel. */
  asked: 0,
  cancels: false,
  full: false,

  reset() {
    files.stored.clear();
    Object.assign(files, { shared: [], toPick: null, asked: 0, cancels: false, full: false });
  },
};

function ifRoom(content) {
  if (files.full) throw new Error('No space left on device');
  return content;
}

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

  static async pickDirectoryAsync() {
    files.asked++;
    if (files.cancels) throw Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' });
    return {
      createFile(name) {
        const file = { name, content: '' };
        files.shared.push(file);
        return {
          write: (content) => (file.content = ifRoom(content)),
          delete: () => files.shared.splice(files.shared.indexOf(file), 1),
        };
      },
    };
  }
}

class File extends Path {
  get size() {
    return Buffer.byteLength(files.stored.get(this.uri));
  }

  write(content) {
    files.stored.set(this.uri, ifRoom(content));
  }

  async text() {
    return Buffer.from(files.stored.get(this.uri)).toString();
  }
}

export const fileSystem = { Directory, File, Paths: { cache: new Directory('file:///cache') } };

export const shareSheet = {
  showShareActionSheetWithOptions({ url }, _onFailure, onEnd) {
    files.asked++;
    const file = { name: url.split('/').at(-1), content: files.stored.get(url) };
    if (!files.cancels) files.shared.push(file);
    onEnd(!files.cancels);
  },
};

export const documentPicker = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (files.toPick === null) return { canceled: true, assets: null };
    if (!copyToCacheDirectory) throw new Error('Invalid URI');
    const uri = 'file:///cache/DocumentPicker/picked';
    files.stored.set(uri, files.toPick);
    return { canceled: false, assets: [{ uri }] };
  },
};
