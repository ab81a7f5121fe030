import {FakeInstrument} from '../../dev/devices/FakeInstrument';
import {tankLog} from '../../dev/devices/sampleDevices';
import {createFakeRadio} from '../../dev/standIns/fakeRadio';
import {FakeTag} from '../../dev/standIns/fakeTag';
import {readDevice} from '../../src/device/readDevice';
import {NfcPort} from '../../src/nfc/NfcPort';

async function scan(tag, onProgress) {
  const radio = createFakeRadio();
  const port = new NfcPort(radio.openSession());
  radio.touch(tag);
  try {
    return await readDevice(port, await port.onTag(), onProgress);
  } finally {
    port.release();
  }
}

/** The same tag, with the first byte of one reply changed on the air. */
function misreadAt(commandNumber, tag) {
  async function transceive(bytes) {
    const [first, ...rest] = await tag.transceive(bytes);
    return [
      tag.commands.length === commandNumber ? (first + 1) % 256 : first,
      ...rest,
    ];
  }
  return {uid: tag.uid, transceive};
}

test.each([
  ['PID480', 3],
  ['FRG320', 2],
  ['TMC720', 2],
  ['DSP960', 5],
])('a %s is read whole in %i commands', async (modelCode, commandCount) => {
  const tag = new FakeInstrument({modelCode});

  const device = await scan(tag);

  expect(device.image).toEqual(tag.image);
  expect(tag.commands).toHaveLength(commandCount);
});

test('progress is the share of the memory read so far', async () => {
  const onProgress = jest.fn();

  await scan(new FakeInstrument({modelCode: 'DSP960'}), onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([
    1 / 55,
    16 / 55,
    31 / 55,
    46 / 55,
    1,
  ]);
});

test.each([
  ['a blank tag', {image: [0x03, 0x00, 0xfe]}, '03 00 FE 00 00 00 00 00 00 00'],
  [
    'a web link',
    {image: [0x03, 0x09, 0xd1, 0x01, 0x05, 0x55, 0x04, 0x61, 0x2e, 0x69, 0x74]},
    '03 09 D1 01 05 55 04 61 2E 69',
  ],
  [
    'a smaller chip',
    {image: [], pageCount: 16, hasFastRead: false},
    '00 00 00 00 00 00 00 00 00 00',
  ],
  [
    'erased memory',
    {image: Array(880).fill(0xff)},
    'FF FF FF FF FF FF FF FF FF FF',
  ],
])(
  '%s is unsupported after its header alone',
  async (_, contents, modelCode) => {
    const tag = new FakeTag({uid: '04AA', ...contents});

    await expect(scan(tag)).rejects.toMatchObject({
      code: 'unsupportedModel',
      details: {modelCode},
    });
    expect(tag.commands).toEqual([[0x30, 0x04]]);
  },
);

test('a misread block of parameters is read once more', async () => {
  const tag = new FakeInstrument();

  const device = await scan(misreadAt(2, tag));

  expect(device.image).toEqual(tag.image);
});

test('a misread block of samples is read once more', async () => {
  const tag = new FakeInstrument({modelCode: 'DSP960', log: tankLog()});

  const device = await scan(misreadAt(4, tag));

  expect(device.image).toEqual(tag.image);
});

test('a block that is really bad costs one more command', async () => {
  const tag = new FakeInstrument();
  tag.spoilCrc('setpoint1');

  await scan(tag);

  expect(tag.commands.slice(3)).toEqual([[0x30, 0x08]]);
});
