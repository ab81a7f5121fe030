import {atom} from 'jotai';
import {servicesAtom} from './services';
import {settingsAtom} from './settings';

export const playSoundAtom = atom(null, async (get, set, name) => {
  if (!get(settingsAtom).sounds) {
    return;
  }
  try {
    await get(servicesAtom).sound.play(name);
  } catch {
    // The screen says the same thing, so a silent phone is no failure.
  }
});
