import {axisNumber, axisTime, periodText} from '../../src/logger/chartText';
import {formatIn} from './loggedDisplay';

const startAt = new Date(2027, 0, 5, 6, 0);

test.each([
  [100, 'en', '100'],
  [0, 'en', '0'],
  [-2.7e-17, 'en', '0'],
  [0.05, 'en', '0.05'],
  [-12.5, 'it', '−12,5'],
])('%p on an axis in %s is %s', (value, language, text) => {
  expect(axisNumber(value, formatIn(language))).toBe(text);
});

test.each([
  [5, '06:00:05'],
  [600, '06:10'],
  [3600, '05/01 07:00'],
])(
  'the second of 25 samples %p s apart is labelled %s',
  (intervalSec, text) => {
    expect(axisTime({startAt, intervalSec}, 1, 25)).toBe(text);
  },
);

test.each([
  [0, '5 Jan 2027, 06:00'],
  [5, '5 Jan 2027, 06:00:00 – 06:02:00'],
  [600, '5 Jan 2027, 06:00 – 10:00'],
  [3600, '5 Jan 2027, 06:00 – 6 Jan 2027, 06:00'],
])('25 samples %p s apart cover %s', (intervalSec, text) => {
  const slice = {first: 0, count: 25};

  expect(periodText({startAt, intervalSec}, slice, formatIn('en'))).toBe(text);
});
