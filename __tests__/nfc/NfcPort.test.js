import {NfcPort} from '../../src/nfc/NfcPort';
import {
  ACK,
  bytesOf,
  filled,
  portAnswering,
  scriptedSession,
} from './support/scriptedTag';

jest.useFakeTimers();

const HEADER = bytesOf('50 49 44 34  38 30 00 00  00 00 02 07  DD BD 6F 01');
const AT_180_5 = bytesOf('0D 07 49 FF  90 5F 01 00  02 01 00 00  00 00 48 F0');
const AT_200 = bytesOf('D0 07 49 FF  90 5F 01 00  02 01 00 00  00 00 D1 27');

test('onTag gives the UID and sends nothing', async () => {
  const {session, sent} = scriptedSession([]);

  const uid = await new NfcPort(session).onTag();

  expect(uid).toBe('04A1B2C3D4E5F6');
  expect(sent).toEqual([]);
});

describe('reading', () => {
  test('one block takes a READ, which every chip has', async () => {
    const {port, sent} = await portAnswering([[...HEADER]]);

    const bytes = await port.read(0);

    expect(sent).toEqual(['30 04']);
    expect(bytes).toEqual(HEADER);
  });

  test('several blocks take one FAST_READ', async () => {
    const {port, sent} = await portAnswering([[...AT_180_5, ...AT_200]]);

    const bytes = await port.read(1, 2);

    expect(sent).toEqual(['3A 08 0F']);
    expect([...bytes]).toEqual([...AT_180_5, ...AT_200]);
  });

  test('a long read is cut at 240 bytes and joined in order', async () => {
    const {port, sent} = await portAnswering([filled(240, 1), filled(48, 2)], {
      maxReplyLength: Infinity,
    });

    const bytes = await port.read(1, 18);

    expect(sent).toEqual(['3A 08 43', '3A 44 4F']);
    expect([...bytes]).toEqual([...filled(240, 1), ...filled(48, 2)]);
  });

  test('a phone with a lower limit gets shorter reads', async () => {
    const {port, sent} = await portAnswering(
      [filled(48), filled(48), filled(16)],
      {maxReplyLength: 63},
    );

    await port.read(1, 7);

    expect(sent).toEqual(['3A 08 13', '3A 14 1F', '30 20']);
  });

  test('a phone that reports a limit of zero reads block by block', async () => {
    const {port, sent} = await portAnswering([filled(16), filled(16)], {
      maxReplyLength: 0,
    });

    await port.read(1, 2);

    expect(sent).toEqual(['30 08', '30 0C']);
  });

  test('progress is reported after each command', async () => {
    const {port} = await portAnswering([filled(240), filled(48)]);
    const blocksRead = [];

    await port.read(1, 18, count => blocksRead.push(count));

    expect(blocksRead).toEqual([15, 18]);
  });
});

describe('writing', () => {
  test('180.5 to 200.0 takes two commands, the CRC page last', async () => {
    const {port, sent} = await portAnswering([ACK, ACK]);

    await port.write(1, AT_200, AT_180_5);

    expect(sent).toEqual(['A2 08 D0 07 49 FF', 'A2 0B 00 00 D1 27']);
  });

  test('a block whose current bytes are unknown is sent whole', async () => {
    const {port, sent} = await portAnswering([ACK, ACK, ACK, ACK]);

    await port.write(1, AT_200);

    expect(sent).toEqual([
      'A2 08 D0 07 49 FF',
      'A2 09 90 5F 01 00',
      'A2 0A 02 01 00 00',
      'A2 0B 00 00 D1 27',
    ]);
  });

  test('a block that already matches takes no command', async () => {
    const {port, sent} = await portAnswering([]);

    await port.write(1, AT_200, AT_200);

    expect(sent).toEqual([]);
  });
});

describe('the writable range', () => {
  const notWritable = {code: 'notWritable'};

  test.each([
    ['the header', 0],
    ['the block after the last one allowed', 3],
  ])('leaves out %s', async (_, block) => {
    const {port, sent} = await portAnswering([], {writable: [1, 2]});

    await expect(port.write(block, AT_200)).rejects.toMatchObject(notWritable);

    expect(sent).toEqual([]);
  });

  test.each([
    ['the lock pages before user memory', -1],
    ['the configuration pages after it', 55],
  ])('cannot be stretched over %s', async (_, block) => {
    const {port, sent} = await portAnswering([], {writable: [block]});

    await expect(port.write(block, AT_200)).rejects.toMatchObject(notWritable);

    expect(sent).toEqual([]);
  });

  test('may reach the last block of an 880-byte image', async () => {
    const {port, sent} = await portAnswering([ACK, ACK], {writable: [54]});

    await port.write(54, AT_200, AT_180_5);

    expect(sent).toEqual(['A2 DC D0 07 49 FF', 'A2 DF 00 00 D1 27']);
  });

  test('is empty again for the next tag', async () => {
    const {port, sent} = await portAnswering([], {writable: [1]});
    await port.onTag();

    await expect(port.write(1, AT_200)).rejects.toMatchObject(notWritable);

    expect(sent).toEqual([]);
  });
});
