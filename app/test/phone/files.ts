import {Platform} from 'react-native';

const DOCUMENTS = '/app/documents';
const CACHES = '/app/caches';

export const disk = {files: new Map<string, Buffer>(), isFull: false};

function read(path: string): Buffer {
  const file = disk.files.get(path);
  if (!file) throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  return file;
}

export const fileSystem = {
  DocumentDirectoryPath: DOCUMENTS,
  CachesDirectoryPath: CACHES,
  exists: async (path: string) => disk.files.has(path),
  async writeFile(path: string, content: string, encoding: BufferEncoding) {
    // Opening a file empties it, before any write can fail.
    disk.files.set(path, Buffer.alloc(0));
    if (disk.isFull) throw new Error('ENOSPC: no space left on device');
    disk.files.set(path, Buffer.from(content, encoding));
  },
  async unlink(path: string) {
    read(path);
    disk.files.delete(path);
  },
  async moveFile(from: string, to: string) {
    if (Platform.OS === 'ios' && disk.files.has(to)) throw new Error('An item with the same name already exists.');
    disk.files.set(to, read(from));
    disk.files.delete(from);
  },
};

export const savedDocument = (name: string) => disk.files.get(`${DOCUMENTS}/${name}`);

/** What the share sheet was given, oldest first. */
export const sharedFiles: {name: string; type: string; bytes: Buffer}[] = [];

export const share = {
  /** The user closes the sheet without choosing an app. */
  async open({url, type, failOnCancel = true}: {url: string; type: string; failOnCancel?: boolean}) {
    const path = url.replace(/^file:\/\//, '');
    if (Platform.OS === 'android' && !path.startsWith(CACHES)) throw new Error('Failed to find configured root');
    sharedFiles.push({name: path.slice(path.lastIndexOf('/') + 1), type, bytes: read(path)});
    if (failOnCancel) throw new Error('User did not share');
    return {success: false, dismissedAction: true, message: ''};
  },
};

export function emptyDisk() {
  disk.files.clear();
  disk.isFull = false;
  sharedFiles.length = 0;
}
