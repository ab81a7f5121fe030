import {crcHolds, putCrc} from '../../src/memory/blocks';
import {decodeHeader} from '../../src/memory/header';
import {getValue, putValue, toStored} from '../../src/memory/values';

const bytesOf = hex =>
  Uint8Array.from(hex.split(/ +/), each => parseInt(each, 16));

const HEADER = '50 49 44 34  38 30 00 00  00 00 02 07  DD BD 6F 01';
const BLOCK = '0D 07 49 FF  90 5F 01 00  02 01 00 00  00 00 48 F0';
const EDITED_BLOCK = 'D0 07 49 FF  90 5F 01 00  02 01 00 00  00 00 D1 27';

describe('the worked example', () => {
  test('its header names the model, firmware and serial', () => {
    expect(decodeHeader(bytesOf(HEADER))).toEqual({
      modelCode: 'PID480',
      firmware: '2.7',
      serial: '24100317',
    });
  });

  test.each([
    [16, 2, 1805],
    [18, 2, -183],
    [20, 4, 90000],
    [24, 1, 2],
    [25, 1, 1],
  ])('address %i, of %i bytes, holds %i', (address, length, value) => {
    expect(getValue(bytesOf(BLOCK), {address, length})).toBe(value);
  });

  test('its CRC holds', () => {
    expect(crcHolds(bytesOf(BLOCK))).toBe(true);
  });

  test('200.0 in place of 180.5 gives the edited block', () => {
    const bytes = bytesOf(BLOCK);

    putValue(bytes, {address: 16, length: 2}, 2000);
    putCrc(bytes);

    expect(bytes).toEqual(bytesOf(EDITED_BLOCK));
  });
});

test.each([0x00, 0xff])('memory erased to %i fails its CRC', byte => {
  expect(crcHolds(new Uint8Array(16).fill(byte))).toBe(false);
});

describe('the header', () => {
  test('may pad its code with spaces', () => {
    expect(decodeHeader(bytesOf(HEADER).fill(0x20, 6, 10)).modelCode).toBe(
      'PID480',
    );
  });

  test('gives a code with bytes after its padding as hex', () => {
    const header = bytesOf(HEADER).fill(0x41, 9, 10);
    expect(decodeHeader(header).modelCode).toBe(
      '50 49 44 34 38 30 00 00 00 41',
    );
  });

  test('has no firmware when both its bytes are zero', () => {
    expect(decodeHeader(bytesOf(HEADER).fill(0, 10, 12)).firmware).toBeNull();
  });

  test.each([0x00, 0xff])('has no serial when its bytes are all %i', byte => {
    expect(decodeHeader(bytesOf(HEADER).fill(byte, 12)).serial).toBeNull();
  });

  test('reads its serial as unsigned', () => {
    expect(decodeHeader(bytesOf(HEADER).fill(0xee, 12)).serial).toBe(
      '4008636142',
    );
  });
});

test.each([
  [1.005, 2, 101],
  [-18.25, 1, -183],
  [99999.999, 3, 99999999],
  [-1e-9, 1, 0],
])('%d at scale %i is stored as %i', (displayed, scale, stored) => {
  expect(toStored({scale}, displayed)).toBe(stored);
});
