import {atom, createStore} from 'jotai';
import {createI18n} from '../locales';

/** `{radio, storage, files, sound, locale}`, as the entry point handed them in. */
export const servicesAtom = atom(null);

export const i18nAtom = atom(() => createI18n());

export function createAppStore(services) {
  const store = createStore();
  store.set(servicesAtom, services);
  return store;
}
