import {toHex, viewOf} from '../utils/bytes';
import {LITTLE_ENDIAN} from './blocks';

const CODE_LENGTH = 10;
const FIRMWARE_OFFSET = 10;
const SERIAL_OFFSET = 12;
const NO_SERIAL = [0, 0xffffffff];

/** The code as text, or as hex where it is not printable text. */
function decodeModelCode(bytes) {
  const text = String.fromCharCode(...bytes).replace(/[\0 ]+$/, '');
  return /^[ -~]+$/.test(text) ? text : toHex(bytes);
}

export function decodeHeader(bytes) {
  const [major, minor] = bytes.subarray(FIRMWARE_OFFSET);
  const serial = viewOf(bytes).getUint32(SERIAL_OFFSET, LITTLE_ENDIAN);
  return {
    modelCode: decodeModelCode(bytes.subarray(0, CODE_LENGTH)),
    firmware: major === 0 && minor === 0 ? null : `${major}.${minor}`,
    serial: NO_SERIAL.includes(serial) ? null : String(serial),
  };
}
