import NfcManager from 'react-native-nfc-manager';
import {Failure, FailureCode} from '../../constants/failures';
import {ignoreError, toFailure} from './libraryErrors';
import {restingTag} from './restingTag';
import {status} from './status';

const PAUSE_BETWEEN_SEARCHES_MS = 300;

const CODES_BY_STATUS = {
  off: FailureCode.nfcOff,
  absent: FailureCode.nfcAbsent,
};

let allSessionsClosed = Promise.resolve();

/**
 * Opens a session, which gets the radio once every earlier one has closed.
 *
 * `createReader({onEnded})` gives the platform's half: `findTag`, which resolves
 * `{uid, maxReplyLength}` or null if the tag slipped away, `showProgress` and
 * `close`.
 */
export function openSession(createReader) {
  const earlierSessionsClosed = allSessionsClosed;
  const closed = deferred();
  allSessionsClosed = earlierSessionsClosed.then(() => closed.promise);

  const ended = deferred();
  let endReason = null;
  // Null until this session's turn, so that it cannot disturb an earlier one.
  let reader = null;
  let currentTag = null;
  let isWaiting = false;
  let closing = null;

  /**
   * Drops the previous tag and waits for one: `{uid, maxReplyLength, transceive}`.
   * With `newTouch`, skips the tag that the phone has stayed on. After a wait
   * has failed, every later one fails for the same reason.
   */
  async function nextTag({prompt = '', newTouch = false} = {}) {
    if (isWaiting) {
      throw endReason ?? new Failure(FailureCode.radioBusy);
    }
    isWaiting = true;
    currentTag = null;
    try {
      await unlessEnded(() => earlierSessionsClosed);
      await unlessEnded(requireRadioOn);
      return handOut(await waitForTag({prompt, newTouch}));
    } catch (error) {
      end(error);
      throw endReason;
    } finally {
      isWaiting = false;
    }
  }

  async function waitForTag({prompt, newTouch}) {
    reader ??= createReader({onEnded: end});
    const search = () => reader.findTag({prompt, newTouch});

    let tag = await unlessEnded(search);
    while (!tag || (newTouch && tag.uid === restingTag.uid())) {
      await unlessEnded(() => pause(PAUSE_BETWEEN_SEARCHES_MS));
      tag = await unlessEnded(search);
    }
    return tag;
  }

  function handOut(tag) {
    currentTag = tag;
    restingTag.noteHandedOut(tag.uid);
    return {...tag, transceive: command => transceive(tag, command)};
  }

  async function transceive(tag, command) {
    // The library would send the command to whichever device is connected now.
    if (tag !== currentTag) {
      throw endReason ?? new Failure(FailureCode.contactLost);
    }
    try {
      return await unlessEnded(() =>
        NfcManager.nfcAHandler.transceive(command),
      );
    } catch (error) {
      throw toFailure(error, FailureCode.contactLost);
    }
  }

  /** Shows `text` in the iOS sheet. */
  function showProgress(text) {
    if (!endReason) {
      reader?.showProgress(text);
    }
  }

  /**
   * Ends the session at once, and resolves when the radio is free: a second
   * later on Android. iOS shows `message` as the sheet's result. Never rejects.
   */
  function close({message = '', failed = false} = {}) {
    closing ??= release({message, failed});
    return closing;
  }

  async function release(result) {
    end(new Failure(FailureCode.cancelled));
    await reader?.close(result).catch(ignoreError);
    closed.resolve();
  }

  function end(error) {
    endReason ??= toFailure(error, FailureCode.radioBusy);
    ended.resolve();
  }

  /** Runs a step, but neither starts it nor waits for it once the session has ended. */
  async function unlessEnded(step) {
    if (endReason) {
      throw endReason;
    }
    const result = await Promise.race([ended.promise, step()]);
    if (endReason) {
      throw endReason;
    }
    return result;
  }

  return {nextTag, showProgress, close};
}

/** With NFC off, Android's request would wait without a word. */
async function requireRadioOn() {
  const code = CODES_BY_STATUS[await status()];
  if (code) {
    throw new Failure(code);
  }
}

function deferred() {
  const result = {};
  result.promise = new Promise(resolve => {
    result.resolve = resolve;
  });
  return result;
}

function pause(ms) {
  return new Promise(resolve => setTimeout(resolve, ms));
}
