// Lengths count whole characters, so that an emoji is never cut in half.

export function characterCount(text) {
  return Array.from(text).length;
}

export function firstCharacters(text, count) {
  return Array.from(text).slice(0, count).join('');
}

const UNSAFE_IN_FILE_NAMES = /[\\/:*?"<>|\p{Cc}\p{Cf}]+/gu;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A name that every file system takes, as close to the user's as it can be. */
export function safeFileName(name, extension) {
  const stem = name
    .replace(UNSAFE_IN_FILE_NAMES, '_')
    .replace(/^[\s.]+|[\s.]+$/g, '')
    .replace(RESERVED_ON_WINDOWS, '$1_');
  return `${stem || 'Sfiora'}.${extension}`;
}
