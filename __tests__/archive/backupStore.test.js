import {createBackupStore} from '../../src/archive/backupStore';
import {memoryStorage} from '../support/memoryStorage';

const backup = (name, day) => ({
  id: `id-${day}`,
  name,
  note: '',
  modelCode: 'PID480',
  definitionVersion: 1,
  createdAt: `2027-01-0${day}T08:00:00.000Z`,
  values: {setpoint1: day},
});
const OVEN = backup('Oven', 1);
const KILN = backup('Kiln', 2);
const DRYER = backup('Dryer', 3);

async function archiveWith(...backups) {
  const storage = memoryStorage();
  const store = createBackupStore(storage);
  for (const each of backups) {
    await store.save(each);
  }
  return {storage, store};
}

const namesIn = async store => (await store.list()).map(({name}) => name);
const loadAll = async store =>
  Promise.all((await store.list()).map(store.load));

/** The same storage, on which a call fails if `fails(its number)`. */
function unreliable(storage, fails) {
  let calls = 0;
  const guarded =
    method =>
    async (...args) => {
      if (fails(calls++)) {
        throw new Error('disk full');
      }
      return storage[method](...args);
    };
  return {
    getItem: guarded('getItem'),
    setItem: guarded('setItem'),
    removeItem: guarded('removeItem'),
  };
}

test('backups are listed newest first', async () => {
  const {store} = await archiveWith(KILN, DRYER, OVEN);

  expect(await namesIn(store)).toEqual(['Dryer', 'Kiln', 'Oven']);
});

test('listing reads the index alone', async () => {
  const {storage, store} = await archiveWith(OVEN, KILN);
  jest.spyOn(storage, 'getItem');

  await store.list();

  expect(storage.getItem.mock.calls).toEqual([['backupIndex']]);
});

test('two quick saves keep both', async () => {
  const {store} = await archiveWith();

  await Promise.all([store.save(OVEN), store.save(KILN)]);

  expect(await namesIn(store)).toEqual(['Kiln', 'Oven']);
});

test('an index and a body stored in version 1 open whole', async () => {
  const {storage, store} = await archiveWith();
  const row =
    '"id":"id-1","name":"Oven","note":"","modelCode":"PID480","createdAt":"2027-01-01T08:00:00.000Z"';
  await storage.setItem('backupIndex', `{"formatVersion":1,"rows":[{${row}}]}`);
  await storage.setItem(
    'backup:id-1',
    `{"formatVersion":1,${row},"definitionVersion":1,"values":{"setpoint1":1}}`,
  );

  expect(await loadAll(store)).toEqual([OVEN]);
});

describe.each([
  ['a save or an import', store => store.save(DRYER), [DRYER, KILN, OVEN]],
  [
    'a rename',
    store => store.rename(KILN, 'Big'),
    [{...KILN, name: 'Big'}, OVEN],
  ],
  ['a delete', store => store.remove(KILN), [OVEN]],
])('%s', (_, change, afterwards) => {
  async function countCalls() {
    const {storage} = await archiveWith(OVEN, KILN);
    const fails = jest.fn(() => false);
    await change(createBackupStore(unreliable(storage, fails)));
    return fails.mock.calls.length;
  }

  test.each([
    ['a failure', at => call => call === at],
    ['a kill', at => call => call >= at],
  ])(
    'happens wholly or not at all, with %s at each storage call',
    async (__, failing) => {
      const callCount = await countCalls();
      expect(callCount).toBeGreaterThanOrEqual(3);

      for (let at = 0; at <= callCount; at++) {
        const {storage, store} = await archiveWith(OVEN, KILN);
        const expected = await change(
          createBackupStore(unreliable(storage, failing(at))),
        ).then(
          () => afterwards,
          () => [KILN, OVEN],
        );
        expect(await loadAll(store)).toEqual(expected);
      }
    },
  );
});

describe.each([
  ['is not JSON', '{"formatVer'],
  ['is empty text', ''],
  ['has no rows', '{"formatVersion":1}'],
  ['is of a newer version', '{"formatVersion":2,"rows":[]}'],
])('an index that %s', (_, text) => {
  async function damagedArchive() {
    const archive = await archiveWith(OVEN, KILN);
    await archive.storage.setItem('backupIndex', text);
    return archive;
  }

  test('is not taken for an empty one', async () => {
    const {store} = await damagedArchive();

    await expect(store.list()).rejects.toThrow('indexUnreadable');
  });

  test('is not overwritten by a save', async () => {
    const {storage, store} = await damagedArchive();

    await expect(store.save(DRYER)).rejects.toThrow('indexUnreadable');

    expect(await storage.getItem('backupIndex')).toBe(text);
  });

  test('is rebuilt from the bodies', async () => {
    const {store} = await damagedArchive();

    await store.rebuildIndex();

    expect(await loadAll(store)).toEqual([KILN, OVEN]);
  });
});

test('a rebuild counts a damaged body, keeps it, and finds the others', async () => {
  const {storage, store} = await archiveWith(OVEN, KILN);
  await storage.setItem('backup:id-1', '{"form');

  const result = await store.rebuildIndex();

  expect(result).toMatchObject({rows: [{name: 'Kiln'}], damagedCount: 1});
  expect(await storage.getItem('backup:id-1')).toBe('{"form');
});
