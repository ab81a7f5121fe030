import {createAsyncStorage} from '@react-native-async-storage/async-storage/jest';

let created = 0;

/** An empty instance of the storage library's own in-memory mock. */
export function memoryStorage() {
  created += 1;
  return createAsyncStorage(`test ${created}`);
}
