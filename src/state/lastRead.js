import {atom} from 'jotai';
import {loadLastRead, saveLastRead} from '../device/lastRead';
import {servicesAtom} from './services';
import {showFailureAtom} from './toasts';

/** The last device scanned, with its whole memory, or null. */
export const lastReadAtom = atom(null);

export const loadLastReadAtom = atom(null, async (get, set) => {
  set(lastReadAtom, await loadLastRead(get(servicesAtom).storage));
});

export const rememberReadAtom = atom(null, (get, set, device) => {
  set(lastReadAtom, device);
  saveLastRead(get(servicesAtom).storage, device).catch(failure =>
    set(showFailureAtom, failure),
  );
});
