import {screen} from '@testing-library/react-native';
import {
  button,
  launch,
  openTab,
  press,
  readRow,
  restart,
  startWrite,
  touch,
} from '../../support/app';
import {memoryStorage} from '../../support/memoryStorage';
import {
  READS,
  cutWrite,
  queryText,
  scannedOven,
  text,
  unit,
} from './support/writeTab';

const ENTRY = 'Unfinished write: PID480 · Serial 24100317';
const KEY = 'unfinishedWrite:04A1B2016FBDDD';
const KEEP = 'Keep what the device has';

async function restartedAfterCut(cut) {
  const killed = await cutWrite(cut);
  killed.tag.commands = [];
  killed.tag.loseContactAfter(Infinity);
  return {...(await restart(killed)), tag: killed.tag};
}

async function rescannedAfterCut(cut) {
  const app = await restartedAfterCut(cut);
  await touch(app, app.tag);
  return app;
}

describe.each([
  ['Finish the write', 'from 180.0 °C to 200.0 °C', 200],
  ['Go back to the previous values', 'from 200.0 °C to 180.0 °C', 180],
])('"%s"', (answer, change, setpoint1) => {
  test('opens the Write tab with its change, and writes nothing yet', async () => {
    const {tag} = await rescannedAfterCut();

    await press(answer);

    expect(screen.getByLabelText(`SP1 Setpoint 1, ${change}`)).toBeVisible();
    expect(tag.pagesWritten()).toEqual([]);
  });

  test('once written, mends the device and takes it off the list', async () => {
    const {tag} = await rescannedAfterCut();
    await press(answer);

    await press('Write to device');

    expect(tag.values()).toMatchObject({setpoint1, setpoint2: 50});
    expect(queryText(ENTRY)).toBeNull();
  });
});

describe(`"${KEEP}"`, () => {
  test('is not offered while a block is half written', async () => {
    await rescannedAfterCut();

    expect(button('Finish the write')).toBeVisible();
    expect(queryText(KEEP)).toBeNull();
  });

  test('deletes the record and loads the device as it is', async () => {
    const {storage} = await rescannedAfterCut({after: READS + 2});

    await press(KEEP);

    expect(await readRow('SP1')).toBe('SP1, Setpoint 1, 200.0 °C');
    expect(await storage.getItem(KEY)).toBeNull();
  });
});

describe('the list of unfinished writes', () => {
  test.each(['Scan', 'Write'])('names each device on %s', async tab => {
    const app = await scannedOven();
    for (const tag of [unit(2), unit(3)]) {
      tag.loseContactAfter(READS + 1);
      await startWrite();
      await touch(app, tag);
      await press('Cancel');
    }
    await restart(app);

    await openTab(tab);

    expect(text('Unfinished write: PID480 · Serial 2')).toBeVisible();
    expect(text('Unfinished write: PID480 · Serial 3')).toBeVisible();
  });

  test('keeps a device whose question gets no answer', async () => {
    await rescannedAfterCut();

    await press('Cancel');

    expect(text(ENTRY)).toBeVisible();
  });

  test('keeps a device whose dismissal is not confirmed', async () => {
    const {storage} = await restartedAfterCut();
    await press('Dismiss');

    await press('Cancel');

    expect(text(ENTRY)).toBeVisible();
    expect(await storage.getAllKeys()).toContain(KEY);
  });

  test('drops a device whose dismissal is confirmed', async () => {
    const {storage} = await restartedAfterCut();
    await press('Dismiss');

    await press('Dismiss');

    expect(queryText(ENTRY)).toBeNull();
    expect(await storage.getItem(KEY)).toBeNull();
  });

  test('says so when the storage cannot list them', async () => {
    const storage = memoryStorage();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('locked'));

    await launch({storage});

    expect(text('The list of unfinished writes cannot be read')).toBeVisible();
  });
});

describe('a record that cannot be read', () => {
  async function launchWithDamagedRecord() {
    const storage = memoryStorage();
    await storage.setItem(KEY, '{"formatVer');
    return launch({storage});
  }

  test('is listed by its tag', async () => {
    await launchWithDamagedRecord();

    expect(text('Unfinished write: Tag 04A1B2016FBDDD')).toBeVisible();
  });

  test('is reported when its device is scanned', async () => {
    const app = await launchWithDamagedRecord();

    await touch(app, unit(24100317));

    expect(text('This device’s unfinished write cannot be read')).toBeVisible();
  });

  test('lets its device be scanned once it is dismissed', async () => {
    const app = await launchWithDamagedRecord();
    await press('Dismiss');
    await press('Dismiss');

    await touch(app, unit(24100317, {setpoint1: 180}));

    expect(await readRow('SP1')).toBe('SP1, Setpoint 1, 180.0 °C');
  });
});
