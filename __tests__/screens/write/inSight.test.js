import {FlatList} from 'react-native';
import {launchAndScan, setValue, startWrite, touch} from '../../support/app';

test('an interruption scrolls the tab back to its message', async () => {
  const app = await launchAndScan();
  await setValue('SP1', '200');
  app.radio.lift();
  await startWrite();
  const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  app.tag.loseContactAfter(3);

  await touch(app, app.tag);

  expect(scroll).toHaveBeenCalledWith({offset: 0, animated: false});
});
