import {screen} from '@testing-library/react-native';
import {button, press, touch} from '../../support/app';
import {
  INTERRUPTED,
  MIXED,
  UNTOUCHED,
  cutWrite,
  midWrite,
  queryText,
  text,
  unit,
  waitingToWrite,
} from './support/writeTab';

const spokenSteps = () =>
  screen
    .getAllByLabelText(/, (done|in progress|stopped here|to do)$/)
    .map(step => step.props['aria-label']);

test('the steps tick off as the write goes', async () => {
  await midWrite();

  expect(spokenSteps()).toEqual([
    'Identify the device, done',
    'Read what it holds now, done',
    'Work out what differs, done',
    'Save a way back on the phone, done',
    'Send the new values, in progress',
    'Read back and verify, to do',
    'Confirm, to do',
  ]);
  expect(screen.getByRole('progressbar')).toBeVisible();
  expect(queryText('Write complete')).toBeNull();
});

describe('"Write complete"', () => {
  test('comes with a beep and the number of values changed', async () => {
    const app = await waitingToWrite();

    await touch(app, app.tag);

    expect(text('Write complete')).toBeVisible();
    expect(text('1 value changed on the device.')).toBeVisible();
    expect(app.sound.play).toHaveBeenLastCalledWith('writeComplete');
  });

  test('does not depend on the beep', async () => {
    const app = await waitingToWrite();
    app.sound.play.mockRejectedValue(new Error('no audio'));

    await touch(app, app.tag);

    expect(text('Write complete')).toBeVisible();
  });

  test('stands, with a warning, if the record cannot be deleted', async () => {
    const app = await waitingToWrite();
    jest.spyOn(app.storage, 'removeItem').mockRejectedValue(new Error('busy'));

    await touch(app, app.tag);

    expect(text('Write complete')).toBeVisible();
    expect(text(/may still list this write as unfinished/)).toBeVisible();
  });
});

describe('on another unit, clone off', () => {
  test('both serials are named', async () => {
    const app = await waitingToWrite();

    await touch(app, unit(24100562));

    expect(text(/for serial 24100317; this is 24100562/)).toBeVisible();
    expect(text(UNTOUCHED)).toBeVisible();
  });

  test('Retry waits for the right one', async () => {
    const app = await waitingToWrite();
    await touch(app, unit(24100562));
    await touch(app, app.tag);

    await press('Retry');

    expect(app.tag.values().setpoint1).toBe(200);
  });
});

describe('a difference in the read-back', () => {
  async function writtenToWornPage() {
    const app = await waitingToWrite();
    app.tag.wearOut('setpoint1');
    await touch(app, app.tag);
    return app;
  }

  test('names the parameter', async () => {
    await writtenToWornPage();

    expect(text(/what was sent for: SP1 Setpoint 1\./)).toBeVisible();
    expect(queryText('Write complete')).toBeNull();
  });

  test('is mended by Retry once the page takes its bytes', async () => {
    const {tag} = await writtenToWornPage();
    tag.wornPages.clear();

    await press('Retry');

    expect(text('Write complete')).toBeVisible();
    expect(tag.values()).toMatchObject({setpoint1: 200, setpoint2: 50});
  });
});

test('a record that cannot be stored is shown, with the device untouched', async () => {
  const app = await waitingToWrite();
  jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('full'));

  await touch(app, app.tag);

  expect(text('The phone could not save a way back')).toBeVisible();
  expect(text(UNTOUCHED)).toBeVisible();
});

describe('lost contact', () => {
  async function loseContactAtOnce(app) {
    app.tag.loseContactAfter(0);
    await touch(app, app.tag);
  }

  test('before the record says that nothing has changed', async () => {
    await cutWrite({after: 1});

    expect(text(INTERRUPTED)).toBeVisible();
    expect(text(UNTOUCHED)).toBeVisible();
  });

  test('after the record says that values may be mixed', async () => {
    await cutWrite();

    expect(text(INTERRUPTED)).toBeVisible();
    expect(text(MIXED)).toBeVisible();
    expect(spokenSteps()).toContain('Send the new values, stopped here');
  });

  test('early in a second touch does not say that nothing has changed', async () => {
    const app = await cutWrite();

    await loseContactAtOnce(app);

    expect(text(MIXED)).toBeVisible();
    expect(queryText(UNTOUCHED)).toBeNull();
  });

  test('and then cancelled still warns that the device is unfinished', async () => {
    await cutWrite();

    await press('Cancel');

    expect(text(/Write to that device again/)).toBeVisible();
  });

  test('three times without a finished block offers Retry', async () => {
    const app = await cutWrite();
    await loseContactAtOnce(app);

    await loseContactAtOnce(app);

    expect(button('Retry')).toBeEnabled();
    expect(text(/has stopped waiting/)).toBeVisible();
    expect(app.radio.isListening()).toBe(false);
  });
});
