import {getLocales} from 'react-native-localize';

export const locale = {
  /** Language codes in the user's order, such as `['it', 'en']`. */
  preferredLanguages() {
    return getLocales().map(({languageCode}) => languageCode);
  },
};
