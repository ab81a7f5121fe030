import {atom} from 'jotai';
import {z} from 'zod';
import {storedFormat} from '../utils/storedFormat';
import {servicesAtom} from './services';

export const LANGUAGE_CHOICES = ['system', 'it', 'en'];

const KEY = 'settings';
const format = storedFormat({
  version: 1,
  fields: {language: z.enum(LANGUAGE_CHOICES), sounds: z.boolean()},
});

export const settingsAtom = atom({language: 'system', sounds: true});

export const loadSettingsAtom = atom(null, async (get, set) => {
  const stored = await format.read(get(servicesAtom).storage, KEY);
  if (stored) {
    set(settingsAtom, stored);
  }
});

/** Applies at once, and goes back if it cannot be stored. */
export const changeSettingsAtom = atom(null, async (get, set, changes) => {
  const previous = get(settingsAtom);
  const next = {...previous, ...changes};
  set(settingsAtom, next);
  try {
    await format.write(get(servicesAtom).storage, KEY, next);
  } catch (failure) {
    set(settingsAtom, previous);
    throw failure;
  }
});
