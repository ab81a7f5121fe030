import {blockAt, putCrc} from '../../src/memory/blocks';
import {decodeLogger, sampleBlocks} from '../../src/memory/logger';
import {loggedDisplay, risingRows} from '../logger/loggedDisplay';

const decode = ({model, image}) => decodeLogger(model, image);
const samplesOf = tag => decode(tag).map(series => series.samples);

function putPayload({image}, block, bytes) {
  blockAt(image, block).set(bytes);
  putCrc(blockAt(image, block));
}

test('the first block gives the start and the interval, unsigned', () => {
  const tag = loggedDisplay();
  putPayload(tag, 8, [0x00, 0x00, 0x00, 0x80, 0xc0, 0xa8, 1, 0]);

  expect(decode(tag)[0]).toMatchObject({
    startAt: new Date('2038-01-19T03:14:08Z'),
    intervalSec: 43200,
  });
});

test('samples are signed, little-endian and scaled', () => {
  const tag = loggedDisplay({rows: risingRows(1)});
  putPayload(tag, 9, [0x0d, 0x07, 0x49, 0xff, 0x00, 0x00]);

  expect(samplesOf(tag)).toEqual([[180.5], [-18.3], [0]]);
});

test('an instant may straddle two blocks', () => {
  const tag = loggedDisplay({rows: risingRows(3)});

  expect(samplesOf(tag).map(samples => samples[2])).toEqual([2, 55, 20]);
});

test('a damaged block loses its seven samples and no others', () => {
  const tag = loggedDisplay({rows: risingRows(6), damagedBlocks: [10]});

  expect(samplesOf(tag)).toEqual([
    [0, 1, 2, null, null, 5],
    [55, 55, null, null, null, 55],
    [20, 20, null, null, 20, 20],
  ]);
});

test('an empty logger has channels without samples', () => {
  expect(samplesOf(loggedDisplay({rows: []}))).toEqual([[], [], []]);
});

test('a full logger is read to its last sample', () => {
  const [level] = samplesOf(loggedDisplay({rows: risingRows(107)}));

  expect(level.at(-1)).toBe(106);
});

test('a count of more samples than fit makes the logger unreadable', () => {
  const tag = loggedDisplay();
  putPayload(tag, 8, [0, 0, 0, 0, 60, 0, 108, 0]);

  expect(decode(tag)).toBeNull();
});

test('a damaged first block makes the logger unreadable', () => {
  expect(decode(loggedDisplay({damagedBlocks: [8]}))).toBeNull();
});

test('only blocks in use count as sample blocks', () => {
  const {model, image} = loggedDisplay({rows: risingRows(5)});

  expect(sampleBlocks(model, image)).toEqual([9, 10, 11]);
});
