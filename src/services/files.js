import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {Failure, FailureCode} from '../constants/failures';

const SHARE_FOLDER = `${RNFS.CachesDirectoryPath}/outgoing`;
const SHARE_DRAFT = `${RNFS.CachesDirectoryPath}/outgoing.tmp`;

// The picker and the share sheet take URLs, and react-native-fs takes paths.
function toPath(url) {
  return decodeURIComponent(url.replace('file://', ''));
}

function toUrl(path) {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function checkSize({size}, maxBytes) {
  if (size > maxBytes) {
    throw new Failure(FailureCode.fileTooLarge);
  }
}

async function makeLocalCopy(uri) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked.txt'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return toPath(copy.localUri);
}

async function removeLocalCopy(path) {
  // The picker makes a folder for each copy.
  const folder = path.slice(0, path.lastIndexOf('/'));
  try {
    await RNFS.unlink(folder);
  } catch {
    // A leftover in the cache is no reason to refuse a file that was read.
  }
}

async function readPicked(picked, maxBytes) {
  checkSize(picked, maxBytes);
  // A cloud file has no path, and may have no size, until it is copied.
  const path = await makeLocalCopy(picked.uri);
  try {
    checkSize(await RNFS.stat(path), maxBytes);
    return await RNFS.readFile(path, 'utf8');
  } finally {
    await removeLocalCopy(path);
  }
}

async function writeForSharing(name, text) {
  // The receiver may read its file after the sheet has closed, so each file
  // stays until the next share.
  if (await RNFS.exists(SHARE_FOLDER)) {
    await RNFS.unlink(SHARE_FOLDER);
  }
  await RNFS.mkdir(SHARE_FOLDER);

  // On Android, writeFile parses its path as a URL and so garbles a name with
  // # or %. moveFile takes the name as it is.
  const path = `${SHARE_FOLDER}/${name}`;
  await RNFS.writeFile(SHARE_DRAFT, text, 'utf8');
  await RNFS.moveFile(SHARE_DRAFT, path);
  return path;
}

export const files = {
  /** Asks for a file. Resolves `{name, text}`, or null if the user cancels. */
  async pickText({maxBytes}) {
    try {
      const [picked] = await pick({type: types.allFiles});
      const text = await readPicked(picked, maxBytes);
      return {name: picked.name ?? '', text};
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error instanceof Failure
        ? error
        : new Failure(FailureCode.fileUnreadable, {}, error);
    }
  },

  /** Offers `text` to other apps as a file. `name` must be a safe file name. */
  async share({name, mimeType, text}) {
    try {
      const path = await writeForSharing(name, text);
      await Share.open({
        url: toUrl(path),
        type: mimeType,
        // Android's default title is "Share" in every language.
        title: name,
        failOnCancel: false,
      });
    } catch (error) {
      throw new Failure(FailureCode.shareFailed, {}, error);
    }
  },
};
