import {LINE_COLORS} from '../../src/constants/theme';
import {
  fixYAxis,
  lineColors,
  openLogger,
  scanAndOpenLogger,
  yLabels,
} from '../logger/chartDriver';
import {restart, toggle} from '../support/app';

const {amber, blue, green} = LINE_COLORS;

test('check 11, logger chart', async () => {
  const app = await scanAndOpenLogger();
  expect(lineColors()).toEqual([amber, blue, green]);

  await toggle('Liquid temperature');
  await fixYAxis('10', '30');
  expect(lineColors()).toEqual([amber, green]);
  expect(yLabels()).toEqual(['10', '15', '20', '25', '30']);

  await restart(app);
  await openLogger();
  expect(lineColors()).toEqual([amber, green]);
  expect(yLabels()).toEqual(['10', '15', '20', '25', '30']);
});
