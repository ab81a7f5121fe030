import {FakeInstrument} from '../../dev/devices/FakeInstrument';
import {createI18n} from '../../src/locales';
import {blockAt} from '../../src/memory/blocks';
import {createFormat} from '../../src/utils/format';

export const formatIn = language =>
  createFormat(createI18n().getFixedT(language), language);

/** A level that rises by 1 % a sample from 0, at 55 °C in a room at 20 °C. */
export const risingRows = count =>
  Array.from({length: count}, (_, index) => [index, 55, 20]);

/** By default its log runs from 01:30 to 09:20. Samples start in block 9. */
export function loggedDisplay({
  startAt = new Date(2027, 0, 7, 1, 30),
  intervalSec = 600,
  rows = risingRows(48),
  damagedBlocks = [],
  serial = 25020436,
} = {}) {
  const log = {startAt, intervalSec, rows};
  const tag = new FakeInstrument({modelCode: 'DSP960', serial, log});
  for (const block of damagedBlocks) {
    blockAt(tag.image, block)[15] += 1;
  }
  return tag;
}
