import {Platform} from 'react-native';
import NfcManager, {NfcEvents} from 'react-native-nfc-manager';
import {ignoreError, meansNoHardware} from './libraryErrors';

const STATUS_BY_ADAPTER_STATE = {on: 'on', off: 'off', turning_off: 'off'};

// The library keeps only one listener for each event.
const listeners = new Set();

/** Resolves 'on', 'off' or 'absent'. Never rejects. */
export async function status() {
  try {
    // Starting again is harmless, and restores the state events that the
    // library stops when Android destroys the activity but keeps the app.
    await NfcManager.start();
  } catch (error) {
    if (meansNoHardware(error)) {
      return 'absent';
    }
  }
  const isEnabled = await NfcManager.isEnabled().catch(() => false);
  return isEnabled ? 'on' : 'off';
}

/** Tells `listener` 'on' or 'off' when Android's switch moves. Returns unsubscribe. */
export function onStatusChange(listener) {
  NfcManager.setEventListener(NfcEvents.StateChanged, tellListeners);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function tellListeners({state}) {
  const newStatus = STATUS_BY_ADAPTER_STATE[state];
  if (newStatus) {
    listeners.forEach(listener => listener(newStatus));
  }
}

/** Opens Android's NFC settings. iOS has none. Never rejects. */
export async function openSettings() {
  if (Platform.OS === 'android') {
    await NfcManager.goToNfcSetting().catch(ignoreError);
  }
}
