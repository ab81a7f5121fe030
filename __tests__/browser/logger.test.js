import {loggedDisplay} from '../logger/loggedDisplay';
import {openPreview} from './support/preview';

test('a drag takes a zoomed chart back to the start of the log', async () => {
  const app = await openPreview();
  const {mouse} = app.page;
  await app.touch(loggedDisplay());
  await app.waitForText('Save backup');
  await app.press('Data logger');
  await app.press('Zoom in');
  await app.waitForText('03:30 – 07:20');
  const chart = app.page.getByTestId('logger-chart');
  const {x, y} = await chart.boundingBox();

  await mouse.move(x + 60, y + 100);
  await mouse.down();
  await mouse.move(x + 300, y + 100, {steps: 20});
  await mouse.up();

  await app.waitForText('01:30 – 05:20');
  expect(await chart.textContent()).toContain('01:30');
});
