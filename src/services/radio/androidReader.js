import NfcManager, {
  NfcAdapter,
  NfcEvents,
  NfcTech,
} from 'react-native-nfc-manager';
import {ignoreError} from './libraryErrors';
import {restingTag} from './restingTag';

// Without reader mode, Android sends the app to the background at every contact.
const READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A +
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK +
    NfcAdapter.FLAG_READER_NO_PLATFORM_SOUNDS,
};

/**
 * One session's use of Android's reader mode. It reports a tag once a touch, so
 * finding one that has not moved takes switching the reader off and on again.
 */
export function createAndroidReader() {
  let isOn = false;
  let isClosed = false;
  let unansweredRequests = 0;

  async function findTag({newTouch}) {
    if (isOn) {
      await dropTag({newTouch});
    }
    if (isClosed) {
      return null;
    }
    if (!isOn) {
      isOn = true;
      restingTag.noteSearchStarted();
    }
    // The library switches the reader on before it places the request. A tag
    // found in between is reported, but the request is never answered.
    await Promise.race([tagReported(), request()]);
    return describeConnectedTag().catch(() => null);
  }

  async function dropTag({newTouch}) {
    await withdrawRequest();
    const mayLeaveReaderOn = newTouch && restingTag.uid() !== null;
    if (!mayLeaveReaderOn) {
      await NfcManager.cancelTechnologyRequest({delayMsAndroid: 0});
      isOn = false;
    }
  }

  async function request() {
    unansweredRequests += 1;
    try {
      await NfcManager.requestTechnology(NfcTech.NfcA, READER_MODE);
    } finally {
      unansweredRequests -= 1;
    }
  }

  async function close() {
    isClosed = true;
    // The library takes three native calls to place a request, and one that it
    // is still placing would outlive a single attempt to withdraw it.
    while (unansweredRequests > 0) {
      await withdrawRequest();
    }
    await NfcManager.cancelTechnologyRequest();
  }

  return {findTag, showProgress() {}, close};
}

/** Ends the request and its connection, if there is one. The reader stays on. */
function withdrawRequest() {
  return NfcManager.close().catch(ignoreError);
}

/** The listener stays, so that a touch between two waits is noted too. */
function tagReported() {
  return new Promise(resolve => {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, tag => {
      restingTag.noteFound(tag.id);
      resolve();
    });
  });
}

async function describeConnectedTag() {
  // Only this call rejects when the library could not connect, so it goes first.
  const maxReplyLength = await NfcManager.getMaxTransceiveLength();
  const {id} = await NfcManager.getTag({readNdef: false});
  return {uid: id, maxReplyLength};
}
