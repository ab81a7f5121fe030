import readStart from '../../android/app/src/main/res/raw/read_start.wav';
import writeComplete from '../../android/app/src/main/res/raw/write_complete.wav';
import {Failure, FailureCode} from '../../src/constants/failures';

// What a browser has in place of each service in src/services, but the radio.

const storage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, text) => localStorage.setItem(key, text),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

function chooseFile() {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

const files = {
  async pickText({maxBytes}) {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    if (file.size > maxBytes) {
      throw new Failure(FailureCode.fileTooLarge);
    }
    return {name: file.name, text: await file.text()};
  },

  async share({name, mimeType, text}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    link.download = name;
    link.click();
  },
};

const sound = {
  play: name => new Audio({readStart, writeComplete}[name]).play(),
};

const locale = {
  preferredLanguages: () => navigator.languages.map(tag => tag.split('-')[0]),
};

export const browserServices = {storage, files, sound, locale};
