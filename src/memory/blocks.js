import crc16ccitt from 'crc/calculators/crc16ccitt';
import {BLOCK_SIZE} from '../nfc/NfcPort';
import {viewOf} from '../utils/bytes';

export {BLOCK_SIZE};
export const PAYLOAD_SIZE = 14;
export const HEADER_BLOCK = 0;
export const FIRST_PARAMETER_BLOCK = 1;
export const LITTLE_ENDIAN = true;

/** A view into the image, not a copy. */
export function blockAt(image, block) {
  return image.subarray(block * BLOCK_SIZE, (block + 1) * BLOCK_SIZE);
}

export function blockOf(parameter) {
  return Math.floor(parameter.address / BLOCK_SIZE);
}

export function parametersIn(model, block) {
  return model.parameters.filter(parameter => blockOf(parameter) === block);
}

export function blockRange(first, count) {
  return Array.from({length: count}, (_, index) => first + index);
}

/** The numbers of the only blocks that the app may write. */
export function parameterArea(model) {
  const last = Math.max(...model.parameters.map(blockOf));
  return blockRange(FIRST_PARAMETER_BLOCK, last - FIRST_PARAMETER_BLOCK + 1);
}

const payloadCrc = bytes => crc16ccitt(bytes.subarray(0, PAYLOAD_SIZE));

export function crcHolds(bytes) {
  const stored = viewOf(bytes).getUint16(PAYLOAD_SIZE, LITTLE_ENDIAN);
  return stored === payloadCrc(bytes);
}

export function putCrc(bytes) {
  viewOf(bytes).setUint16(PAYLOAD_SIZE, payloadCrc(bytes), LITTLE_ENDIAN);
}

export function failingBlocks(image, blocks) {
  return blocks.filter(block => !crcHolds(blockAt(image, block)));
}
