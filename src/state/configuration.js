import {atom} from 'jotai';
import {Failure, FailureCode} from '../constants/failures';
import {showFailureAtom} from './toasts';
import {clearWriteRunAtom, isWriteUnderWayAtom} from './writeRun';

/** The working configuration, or null. Screens change it through the atom below. */
export const configurationAtom = atom(null);

export const dirtyCountAtom = atom(
  get => get(configurationAtom)?.dirty.size ?? 0,
);

/** The UID of the device whose unfinished write the next write would settle. */
export const unsettledUidAtom = atom(get => {
  const {device, unsettled = {}} = get(configurationAtom) ?? {};
  return Object.keys(unsettled).length > 0 ? device.uid : null;
});

/**
 * Replaces the working configuration with `change(current)`, unless a write
 * is under way. Returns whether it did.
 */
export const changeConfigurationAtom = atom(null, (get, set, change) => {
  if (get(isWriteUnderWayAtom)) {
    set(showFailureAtom, new Failure(FailureCode.writeUnderWay));
    return false;
  }
  set(configurationAtom, change);
  set(clearWriteRunAtom);
  return true;
});
