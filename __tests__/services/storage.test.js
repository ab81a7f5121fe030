import {NativeModules} from 'react-native';

test('the database keeps the name that installed apps know', async () => {
  const setValues = jest.fn();
  NativeModules.RNAsyncStorage = {setValues};
  const {storage} = require('../../src/services/storage');

  await storage.setItem('settings', '{}');

  expect(setValues).toHaveBeenCalledWith('sfiora', [
    {key: 'settings', value: '{}'},
  ]);
});
