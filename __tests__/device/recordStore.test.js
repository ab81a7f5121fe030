import {createRecordStore} from '../../src/device/recordStore';
import {bytesOf} from '../nfc/support/scriptedTag';
import {memoryStorage} from '../support/memoryStorage';

const UID = '04A1B2016FBDDD';
const KEY = 'unfinishedWrite:04A1B2016FBDDD';

// Phones hold records like this one, so every later release must open it.
const VERSION_1 = `{
  "formatVersion": 1,
  "id": "5b1f0c52-7f0e-4d0b-9a52-0c6f3f1d2e47",
  "uid": "04A1B2016FBDDD",
  "serial": "24100317",
  "modelCode": "PID480",
  "startedAt": "2027-01-07T09:30:00.000Z",
  "clone": false,
  "blocks": [[1, "0Af0AQAAAAAx+A8nAQEngQ=="]],
  "changes": {"setpoint1": {"before": 1800, "after": 2000, "wasFaulty": false}}
}`;

const SOUND_BLOCK = JSON.parse(VERSION_1).blocks[0][1];
const altered = fields => JSON.stringify({...JSON.parse(VERSION_1), ...fields});
const changing = (id, before, after) =>
  altered({changes: {[id]: {before, after, wasFaulty: false}}});

async function storeHolding(text) {
  const storage = memoryStorage();
  await storage.setItem(KEY, text);
  return {storage, records: createRecordStore(storage, jest.fn())};
}

test('a version 1 record opens', async () => {
  const {records} = await storeHolding(VERSION_1);

  expect(await records.find(UID)).toEqual({
    id: '5b1f0c52-7f0e-4d0b-9a52-0c6f3f1d2e47',
    uid: '04A1B2016FBDDD',
    serial: '24100317',
    modelCode: 'PID480',
    startedAt: '2027-01-07T09:30:00.000Z',
    clone: false,
    blocks: new Map([
      [1, bytesOf('D0 07 F4 01 00 00 00 00 31 F8 0F 27 01 01 27 81')],
    ]),
    changes: {setpoint1: {before: 1800, after: 2000, wasFaulty: false}},
  });
});

test('a record is stored as version 1, under its UID', async () => {
  const {storage, records} = await storeHolding(VERSION_1);
  const record = await records.find(UID);
  await storage.clear();

  await records.save(record);

  expect(JSON.parse(await storage.getItem(KEY))).toEqual(JSON.parse(VERSION_1));
});

test('another device has no record', async () => {
  const {records} = await storeHolding(VERSION_1);

  expect(await records.find('04FFFFFFFFFFFF')).toBeNull();
});

test.each([
  ['no text', ''],
  ['text cut short', VERSION_1.slice(0, 80)],
  ['JSON null', 'null'],
  ['a later version', altered({formatVersion: 2})],
  ['no version', altered({formatVersion: undefined})],
  ['an unknown model', altered({modelCode: 'XYZ999'})],
  ['the UID of another device', altered({uid: '04FFFFFFFFFFFF'})],
  ['a short block', altered({blocks: [[1, 'AAAA']]})],
  ['a bad CRC', altered({blocks: [[1, 'AAAAAAAAAAAAAAAAAAAAAA==']]})],
  [
    'a block outside the parameter area',
    altered({blocks: [1, 19].map(block => [block, SOUND_BLOCK])}),
  ],
  ['a clone that lacks blocks', altered({clone: true})],
  ['a change without its block', changing('integralTime', 240, 9)],
  ['an unknown parameter', changing('setpoint9', 1800, 2000)],
  ['a value out of range', changing('setpoint1', 15000, 2000)],
])('a record with %s is unreadable, not absent', async (_, text) => {
  const {records} = await storeHolding(text);

  await expect(records.find(UID)).rejects.toMatchObject({
    code: 'recordUnreadable',
  });
});

test('a storage error is not taken for "no record"', async () => {
  const {storage, records} = await storeHolding(VERSION_1);
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('locked'));

  await expect(records.find(UID)).rejects.toMatchObject({
    code: 'recordUnreadable',
  });
});

test('an unreadable record is listed by its UID', async () => {
  const {records} = await storeHolding('damaged');

  expect(await records.list()).toEqual([{uid: UID, unreadable: true}]);
});

test('an unreadable record can be closed', async () => {
  const {storage, records} = await storeHolding('damaged');
  const [record] = await records.list();

  await records.close(record);

  expect(await storage.getAllKeys()).toEqual([]);
});
