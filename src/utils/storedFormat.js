import {z} from 'zod';
import {Failure, FailureCode} from '../constants/failures';

/**
 * One kind of JSON document in the phone's storage, with its format version.
 * Only a missing key reads as null. A failed read, damaged text or another
 * version is a Failure, so that no caller mistakes it for "nothing stored".
 */
export function storedFormat({
  version,
  fields,
  readFailure = FailureCode.storageRead,
  writeFailure = FailureCode.storageWrite,
}) {
  const versionSchema = z.object({formatVersion: z.literal(version)});
  const schema = z.object(fields);

  return {
    async read(storage, key) {
      try {
        const text = await storage.getItem(key);
        if (text === null) {
          return null;
        }
        const json = JSON.parse(text);
        versionSchema.parse(json);
        return schema.parse(json);
      } catch (error) {
        throw new Failure(readFailure, {}, error);
      }
    },

    async write(storage, key, content) {
      try {
        const text = JSON.stringify({formatVersion: version, ...content});
        await storage.setItem(key, text);
      } catch (error) {
        throw new Failure(writeFailure, {}, error);
      }
    },
  };
}

/** What follows `prefix` in each stored key that starts with it. */
export async function storedIds(storage, prefix) {
  try {
    const keys = await storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  } catch (error) {
    throw new Failure(FailureCode.storageRead, {}, error);
  }
}

export async function removeStored(storage, key) {
  try {
    await storage.removeItem(key);
  } catch (error) {
    throw new Failure(FailureCode.storageWrite, {}, error);
  }
}
