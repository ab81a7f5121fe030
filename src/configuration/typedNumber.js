import {isValid} from '../memory/faults';
import {clampToRange} from '../memory/values';

const InputProblem = Object.freeze({
  empty: 'empty',
  noDigits: 'noDigits',
  severalMarks: 'severalMarks',
  notANumber: 'notANumber',
  couldBeThousands: 'couldBeThousands',
  outOfRange: 'outOfRange',
});

const NUMBER = /^([+\-−–]?)\s*(\d*)(?:([.,])(\d*))?$/;
const ONLY_DIGITS_AND_MARKS = /^[+\-−–]?[\d.,]+$/;

/** Digits to the stored integer, halves away from zero, with no binary fraction. */
function fromDigits(sign, whole, fraction, scale) {
  const digits = fraction.padEnd(scale + 1, '0');
  const roundsUp = Number(digits[scale]) >= 5;
  const size = Number(whole + digits.slice(0, scale)) + (roundsUp ? 1 : 0);
  const isNegative = sign !== '' && sign !== '+';
  return isNegative && size > 0 ? -size : size;
}

function couldBeThousands(parts, parameter, decimalMark) {
  const {sign, whole, mark, fraction} = parts;
  const hasTheShape = /^[1-9]\d{0,2}$/.test(whole) && fraction.length === 3;
  if (!hasTheShape || (parameter.scale === 3 && mark === decimalMark)) {
    return false;
  }
  const asThousands = fromDigits(sign, whole + fraction, '', parameter.scale);
  return fraction.endsWith('0') || isValid(parameter, asThousands);
}

/**
 * Reads what the user typed for a parameter. Gives `{value, rounded}`, or
 * `{problem}`, with the `nearest` allowed value when it is out of range.
 */
export function readTypedNumber(text, parameter, decimalMark) {
  const typed = text.trim();
  if (typed === '') {
    return {problem: InputProblem.empty};
  }
  const match = NUMBER.exec(typed);
  if (!match) {
    return ONLY_DIGITS_AND_MARKS.test(typed)
      ? {problem: InputProblem.severalMarks}
      : {problem: InputProblem.notANumber};
  }
  const [, sign, whole, mark, fraction = ''] = match;
  if (whole === '' && fraction === '') {
    return {problem: InputProblem.noDigits};
  }
  if (couldBeThousands({sign, whole, mark, fraction}, parameter, decimalMark)) {
    return {problem: InputProblem.couldBeThousands};
  }

  const value = fromDigits(sign, whole, fraction, parameter.scale);
  const nearest = clampToRange(parameter, value);
  if (nearest !== value) {
    return {problem: InputProblem.outOfRange, nearest};
  }
  return {value, rounded: /[1-9]/.test(fraction.slice(parameter.scale))};
}

export function withOppositeSign(text) {
  const typed = text.trim();
  return /^[-−–]/.test(typed) ? typed.slice(1) : `−${typed.replace(/^\+/, '')}`;
}
