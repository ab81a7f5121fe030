import {
  connectedSession,
  createTag,
  loadRadio,
  outcomeOf,
  OVEN_UID,
  pass,
  waitingSession,
  WRITE,
} from './support/nativeNfc';

test('the reader looks for NFC-A, with no NDEF check and no sound', async () => {
  const {phone} = await waitingSession('android');

  expect(phone.readerOptions()).toMatchObject({
    isReaderModeEnabled: true,
    readerModeFlags: 0x181,
  });
});

test('a tag carries the longest reply that the phone allows', async () => {
  const {tag} = await connectedSession('android', {maxTransceiveLength: 64});

  expect(tag.maxReplyLength).toBe(64);
});

test('a tag reported before the request was placed is still found', async () => {
  const {radio, phone} = loadRadio('android');
  phone.touch(createTag(OVEN_UID));
  phone.findNextTagAtOnce();

  const tag = await outcomeOf(radio.openSession().nextTag());

  expect(await outcomeOf(tag.transceive(WRITE))).toEqual([0x0a]);
});

test('a tag is found again without the second that closing takes', async () => {
  const {session} = await connectedSession('android');
  const startedAt = Date.now();

  await outcomeOf(session.nextTag());

  expect(Date.now() - startedAt).toBeLessThan(200);
});

test('a wait with NFC off fails, and starts no reader', async () => {
  const {radio, phone} = loadRadio('android', {isNfcOn: false});

  const waiting = radio.openSession().nextTag();

  expect(await outcomeOf(waiting)).toEqual({failure: 'nfcOff'});
  expect(phone.isListening()).toBe(false);
});

test('a wait is cancelled when the activity is destroyed', async () => {
  const {phone, waiting} = await waitingSession('android');

  phone.destroyActivity();

  expect(await outcomeOf(waiting)).toEqual({failure: 'cancelled'});
});

test.each([
  'You can only issue one request at a time',
  'you should requestTagEvent first',
])('"%s" while waiting is radioBusy', async error => {
  const {radio, phone} = loadRadio('android');
  phone.failNext('requestTechnology', error);

  const waiting = radio.openSession().nextTag();

  expect(await outcomeOf(waiting)).toEqual({failure: 'radioBusy'});
});

test.each(['transceive fail', 'no tech request available'])(
  '"%s" in an exchange is contactLost',
  async error => {
    const {phone, tag} = await connectedSession('android');
    phone.failNext('transceive', error);

    const reply = await outcomeOf(tag.transceive(WRITE));

    expect(reply).toEqual({failure: 'contactLost'});
  },
);

test('progress asks nothing of the library', async () => {
  const {phone, session} = await connectedSession('android');
  const callsBefore = [...phone.calls];

  session.showProgress('Writing');
  await pass(10);

  expect(phone.calls).toEqual(callsBefore);
});
