import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// This names the database file: under another name, users' backups are gone.
export const storage = createAsyncStorage('sfiora');
