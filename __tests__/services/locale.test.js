import {NativeModules} from 'react-native';

test("preferred languages come in the user's order, without regions", () => {
  NativeModules.RNLocalize = {
    getLocales: () => [
      {languageCode: 'it', languageTag: 'it-CH'},
      {languageCode: 'en', languageTag: 'en-GB'},
    ],
  };
  const {locale} = require('../../src/services/locale');

  expect(locale.preferredLanguages()).toEqual(['it', 'en']);
});
