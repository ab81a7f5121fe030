import {viewOf} from '../utils/bytes';
import {BLOCK_SIZE, LITTLE_ENDIAN} from './blocks';

// Inside the app a value is the integer that the device stores. Displayed
// values, with their decimals, appear only in definitions and in files.

const INTEGER_TYPES = {1: 'Int8', 2: 'Int16', 4: 'Int32'};

/** `bytes` is the block that holds the parameter. */
export function getValue(bytes, {address, length}) {
  const getter = `get${INTEGER_TYPES[length]}`;
  return viewOf(bytes)[getter](address % BLOCK_SIZE, LITTLE_ENDIAN);
}

export function putValue(bytes, {address, length}, value) {
  const setter = `set${INTEGER_TYPES[length]}`;
  viewOf(bytes)[setter](address % BLOCK_SIZE, value, LITTLE_ENDIAN);
}

/** Rounds halves away from zero. */
export function toStored({scale}, displayed) {
  // The point is moved in the decimal text, as 1.005 * 100 is 100.49999999999999.
  const [digits, exponent] = Math.abs(displayed).toExponential().split('e');
  const size = Math.round(Number(`${digits}e${Number(exponent) + scale}`));
  return displayed < 0 && size > 0 ? -size : size;
}

export function toDisplayed({scale}, stored) {
  return stored / 10 ** scale;
}

export function storedRange(parameter) {
  return {
    min: toStored(parameter, parameter.min),
    max: toStored(parameter, parameter.max),
  };
}

export function storedDefault(parameter) {
  return toStored(parameter, parameter.default);
}

export function clampToRange(parameter, value) {
  const {min, max} = storedRange(parameter);
  return Math.min(Math.max(value, min), max);
}

/** `{id: value}` for the given parameters. */
export function valuesById(parameters, valueOf) {
  return Object.fromEntries(parameters.map(each => [each.id, valueOf(each)]));
}
