import fc from 'fast-check';
import {readTypedNumber} from '../../src/configuration/typedNumber';
import {createFormat} from '../../src/utils/format';

const SETPOINT = {type: 'decimal', scale: 1, min: -199.9, max: 999.9};
const SECONDS = {type: 'int', scale: 0, min: 0, max: 9999};
const TIME = {type: 'decimal', scale: 3, min: 0, max: 99999.999};

describe.each(['.', ','])('where the decimal mark is "%s"', mark => {
  const read = (text, parameter = SETPOINT) =>
    readTypedNumber(text, parameter, mark);

  test.each([
    ['12,34', 123],
    ['12.34', 123],
    ['12.35', 124],
    ['-18.25', -183],
    ['−5', -50],
    ['+5', 50],
    ['5.', 50],
    [',5', 5],
    ['007', 70],
    ['  7\u00a0', 70],
    ['-0.04', 0],
    ['0.500', 5],
    ['999.94', 9999],
  ])('"%s" is stored as %i', (text, value) => {
    expect(read(text).value).toBe(value);
  });

  test.each([
    ['', 'empty'],
    ['-', 'noDigits'],
    ['.', 'noDigits'],
    ['1e2', 'notANumber'],
    ['0x10', 'notANumber'],
    ['12abc', 'notANumber'],
    ['1 2', 'notANumber'],
    ['1.2.3', 'severalMarks'],
    ['1,234.5', 'severalMarks'],
    ['1.000', 'couldBeThousands'],
    ['1,250', 'couldBeThousands'],
  ])('"%s" is refused as %s', (text, problem) => {
    expect(read(text)).toEqual({problem});
  });

  test.each([
    ['999.95', 9999],
    ['-200', -1999],
    ['9'.repeat(400), 9999],
  ])('a number out of range offers the nearest bound (%#)', (text, nearest) => {
    expect(read(text)).toEqual({problem: 'outOfRange', nearest});
  });

  test('the shape of thousands is refused where that reading is in range', () => {
    expect(read('1.234', SECONDS)).toEqual({problem: 'couldBeThousands'});
  });

  test('the shape of thousands is a decimal where that reading is out of range', () => {
    expect(read('1.234')).toEqual({value: 12, rounded: true});
  });

  test('trailing zeros do not count as rounding', () => {
    expect(read('12.30')).toEqual({value: 123, rounded: false});
  });

  test('a half is exact where a binary fraction would fall short', () => {
    expect(read('1.005', {...SETPOINT, scale: 2}).value).toBe(101);
  });
});

test.each([
  [',', '3,600', {value: 3600, rounded: false}],
  [',', '3.600', {problem: 'couldBeThousands'}],
  ['.', '3.600', {value: 3600, rounded: false}],
  ['.', '3,600', {problem: 'couldBeThousands'}],
])('at scale 3, with the mark "%s", "%s" gives %j', (mark, text, result) => {
  expect(readTypedNumber(text, TIME, mark)).toEqual(result);
});

test.each(['en', 'it'])(
  'any value shown in %s reads back as itself',
  language => {
    const format = createFormat(key => key, language);
    const readsBack = (stored, scale) => {
      const parameter = {type: 'decimal', scale, min: -3e9, max: 3e9};
      const text = format.digits(parameter, stored);
      expect(readTypedNumber(text, parameter, format.decimalMark).value).toBe(
        stored,
      );
    };

    fc.assert(fc.property(fc.integer(), fc.nat(3), readsBack), {
      seed: 480,
      numRuns: 1000,
    });
  },
);
