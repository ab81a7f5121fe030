import fc from 'fast-check';
import {
  panned,
  sliceOf,
  windowOfRange,
  zoomed,
} from '../../src/logger/sampleWindow';

const WHOLE = {start: 0, size: 100, total: 100};
const MIDDLE = {start: 40, size: 20, total: 100};

test.each([
  [0, 0],
  [0.5, 25],
  [1, 50],
])('zooming in about %p starts at sample %p', (focus, first) => {
  expect(sliceOf(zoomed(WHOLE, 2, focus))).toEqual({first, count: 50});
});

test('zooming in stops at six samples', () => {
  expect(sliceOf(zoomed(WHOLE, 1000)).count).toBe(6);
});

test('zooming in never widens a short time range', () => {
  expect(sliceOf(zoomed({start: 98, size: 2, total: 100}, 2)).count).toBe(2);
});

test('zooming out stops at the whole log', () => {
  expect(zoomed(MIDDLE, 0.01)).toEqual(WHOLE);
});

test('zooming out of an empty time range finds the last samples', () => {
  const empty = {start: 100, size: 0, total: 100};

  expect(sliceOf(zoomed(empty, 0.5))).toEqual({first: 94, count: 6});
});

test.each([
  [0.5, 50],
  [-10, 0],
  [10, 80],
])('panning by %p widths starts at sample %p', (fraction, first) => {
  expect(sliceOf(panned(MIDDLE, fraction))).toEqual({first, count: 20});
});

test('steps smaller than a sample add up', () => {
  expect(sliceOf(panned(panned(MIDDLE, 0.02), 0.02)).first).toBe(41);
});

test.each([
  ['all', {first: 0, count: 48}],
  ['week', {first: 0, count: 48}],
  ['day', {first: 25, count: 23}],
  ['sixHours', {first: 43, count: 5}],
  ['hour', {first: 48, count: 0}],
])(
  'the range "%s" counts back from a scan two hours after the log',
  (range, slice) => {
    const series = {
      startAt: new Date('2027-01-05T00:00:00Z'),
      intervalSec: 3600,
      samples: Array(48).fill(0),
    };

    const sampleWindow = windowOfRange(series, range, '2027-01-07T01:00:00Z');

    expect(sliceOf(sampleWindow)).toEqual(slice);
  },
);

test('no run of gestures leaves the log', () => {
  const between = (min, max) => fc.double({min, max, noNaN: true});
  const gestures = fc.array(
    fc.tuple(between(0.1, 10), between(-1, 2), between(-3, 3)),
  );

  fc.assert(
    fc.property(fc.integer({min: 1, max: 107}), gestures, (total, steps) => {
      let sampleWindow = {start: 0, size: total, total};
      for (const [factor, focus, fraction] of steps) {
        sampleWindow = panned(zoomed(sampleWindow, factor, focus), fraction);
      }
      const {first, count} = sliceOf(sampleWindow);
      return first >= 0 && count >= 1 && first + count <= total;
    }),
  );
});
