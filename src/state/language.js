import {atom, useAtomValue} from 'jotai';
import {bestLanguage} from '../locales';
import {createFormat} from '../utils/format';
import {phoneLanguagesAtom} from './phone';
import {i18nAtom} from './services';
import {settingsAtom} from './settings';

export const languageAtom = atom(get => {
  const {language} = get(settingsAtom);
  return language === 'system'
    ? bestLanguage(get(phoneLanguagesAtom))
    : language;
});

export const formatAtom = atom(get => {
  const language = get(languageAtom);
  return createFormat(get(i18nAtom).getFixedT(language), language);
});

export function useFormat() {
  return useAtomValue(formatAtom);
}
