import {NfcPort} from '../../../src/nfc/NfcPort';

export const ACK = [0x0a];

export const bytesOf = hex =>
  Uint8Array.from(hex.split(/ +/), pair => parseInt(pair, 16));

export const filled = (length, byte = 0) => new Array(length).fill(byte);

export const hexOf = bytes =>
  Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
    .join(' ')
    .toUpperCase();

/**
 * A radio session whose tag gives `replies` in turn: bytes, a promise of bytes,
 * or an error to reject with. `sent` collects the commands, in hex.
 */
export function scriptedSession(replies, {maxReplyLength = 253} = {}) {
  const sent = [];
  async function transceive(command) {
    const reply = replies[sent.length];
    sent.push(hexOf(command));
    if (reply instanceof Error) {
      throw reply;
    }
    return reply;
  }
  const tag = {uid: '04A1B2C3D4E5F6', maxReplyLength, transceive};
  const session = {nextTag: jest.fn(async () => tag), close: jest.fn()};
  return {session, sent};
}

/** A port in contact with such a tag. */
export async function portAnswering(replies, {writable = [1], ...tag} = {}) {
  const {session, sent} = scriptedSession(replies, tag);
  const port = new NfcPort(session);
  const lost = [];
  port.onLost(failure => lost.push(failure.code));
  await port.onTag();
  port.allowWrites(writable);
  return {port, sent, lost};
}
