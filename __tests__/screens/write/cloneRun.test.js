import {FakeInstrument} from '../../../dev/devices/FakeInstrument';
import {button, openTab, press, startWrite, touch} from '../../support/app';
import {scannedOven, text, unit} from './support/writeTab';

async function waitingForNextAfter(...units) {
  const app = await scannedOven();
  await startWrite();
  for (const tag of units) {
    await touch(app, tag);
    app.radio.lift();
    await press('Next device');
  }
  return app;
}

describe('"Next device"', () => {
  test('writes another unit, and lists the serials done', async () => {
    const app = await waitingForNextAfter(unit(5001));
    const next = unit(5002);

    await touch(app, next);

    expect(next.values()).toEqual(app.tag.values());
    expect(text('2 units written in this run')).toBeVisible();
    expect(text('5001')).toBeVisible();
    expect(text('5002')).toBeVisible();
  });

  test('ignores the source', async () => {
    const app = await waitingForNextAfter(unit(5001), unit(5002));
    app.tag.commands = [];

    await touch(app, app.tag);

    expect(app.tag.commands).toEqual([]);
    expect(text(/^That is the source unit/)).toBeVisible();
  });

  test('ignores every unit already done', async () => {
    const first = unit(5001);
    const app = await waitingForNextAfter(first, unit(5002));
    first.commands = [];

    await touch(app, first);

    expect(first.commands).toEqual([]);
    expect(text(/^That unit is already done/)).toBeVisible();
  });
});

test('after "Done", a new run may write a unit again', async () => {
  const first = unit(5001);
  const app = await waitingForNextAfter(first, unit(5002));
  first.setOnKeypad({setpoint1: 20});
  await press('Cancel');
  await press('Done');
  await press('Write to device');

  await touch(app, first);

  expect(first.values().setpoint1).toBe(180);
});

test('Retry after another model takes any unit of the right one', async () => {
  const app = await waitingForNextAfter();
  await touch(app, new FakeInstrument({modelCode: 'FRG320', serial: 7}));
  const spare = unit(5001);
  await touch(app, spare);

  await press('Retry');

  expect(spare.values().setpoint1).toBe(180);
});

test('the backup of what a clone replaced is announced, and in the Archive', async () => {
  const app = await waitingForNextAfter();

  await touch(app, unit(5001, {setpoint1: 60}));

  expect(text(/^What it held before is saved/)).toBeVisible();
  await openTab('Archive');
  expect(button(/^PID480 5001,/)).toBeVisible();
});
