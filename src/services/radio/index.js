import {Platform} from 'react-native';
import {createAndroidReader} from './androidReader';
import {createIosReader} from './iosReader';
import {openSession} from './session';
import {onStatusChange, openSettings, status} from './status';

const hasSystemSheet = Platform.OS === 'ios';
const createReader = hasSystemSheet ? createIosReader : createAndroidReader;

/** The phone's NFC radio. Only this folder uses react-native-nfc-manager. */
export const radio = {
  hasSystemSheet,
  status,
  onStatusChange,
  openSettings,
  openSession: () => openSession(createReader),
};
