import {posix} from 'path';

const CACHE = '/app data/cache';

function nativeError(code) {
  return Object.assign(new Error(code), {code});
}

function pathOf(url) {
  return decodeURIComponent(new URL(url).pathname);
}

/** react-native-fs, as strict in each call as the stricter platform. */
function fakeFileSystem(disk) {
  function entryAt(path) {
    if (!disk.has(path)) {
      throw nativeError('ENOENT');
    }
    return disk.get(path);
  }

  return {
    RNFSCachesDirectoryPath: CACHE,
    addListener() {},
    removeListeners() {},
    exists: async path => disk.has(path),
    mkdir: async path => disk.set(path, 'folder'),
    stat: async path => ({size: entryAt(path).length}),
    readFile: jest.fn(async path => entryAt(path).toString('base64')),
    writeFile: jest.fn(async (path, base64) => {
      // Android parses this path as a URL.
      disk.set(pathOf(`file://${path}`), Buffer.from(base64, 'base64'));
    }),
    async moveFile(from, to) {
      if (disk.has(to) || !disk.has(posix.dirname(to))) {
        throw nativeError('EINVAL');
      }
      disk.set(to, entryAt(from));
      disk.delete(from);
    },
    unlink: jest.fn(async path => {
      if (!disk.delete(path)) {
        throw nativeError('ENOENT');
      }
      for (const other of disk.keys()) {
        if (other.startsWith(`${path}/`)) {
          disk.delete(other);
        }
      }
    }),
  };
}

function fakePicker(disk, {name = 'Oven.json', content = '{}', size = null}) {
  const copy = `${CACHE}/5f1c`;
  return {
    pick: jest.fn(async () => [
      {uri: 'content://drive/7', name, size, nativeType: null},
    ]),
    keepLocalCopy: jest.fn(async ({files: [{fileName}]}) => {
      const path = `${copy}/${fileName}`;
      disk.set(copy, 'folder').set(path, Buffer.from(content));
      return [{status: 'success', localUri: encodeURI(`file://${path}`)}];
    }),
  };
}

function fakeShareSheet(disk, received) {
  return {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async ({url, urls, type}) => {
      const path = pathOf(url ?? urls[0]);
      received.push({name: posix.basename(path), type, bytes: disk.get(path)});
      return {success: true};
    }),
  };
}

/**
 * Loads the files service over the real libraries, with their native modules
 * faked. `picked` describes the file that the user chooses.
 */
export function loadFiles(platform, picked = {}) {
  const disk = new Map();
  const received = [];
  const fileSystem = fakeFileSystem(disk);
  const picker = fakePicker(disk, picked);
  const shareSheet = fakeShareSheet(disk, received);

  jest.resetModules();
  const {NativeModules, Platform} = require('react-native');
  Platform.OS = platform;
  NativeModules.RNFSManager = fileSystem;
  NativeModules.RNDocumentPicker = picker;
  NativeModules.RNShare = shareSheet;
  const {files} = require('../../src/services/files');

  return {files, disk, received, fileSystem, picker, shareSheet};
}
