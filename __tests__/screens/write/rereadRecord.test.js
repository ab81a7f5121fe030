import {screen} from '@testing-library/react-native';
import {
  launchAndScan,
  press,
  restart,
  setValue,
  startWrite,
} from '../../support/app';

test('a record that failed one read comes back with Try again', async () => {
  const app = await launchAndScan();
  await setValue('SP1', '200');
  app.tag.loseContactAfter(3);
  await startWrite();
  const read = jest
    .spyOn(app.storage, 'getItem')
    .mockRejectedValue(new Error('busy'));
  await restart(app);
  read.mockRestore();

  await press('Try again');

  expect(
    screen.getByText('Unfinished write: PID480 · Serial 24100317'),
  ).toBeVisible();
});
