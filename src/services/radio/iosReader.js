import NfcManager, {
  NfcError,
  NfcEvents,
  NfcTech,
} from 'react-native-nfc-manager';
import {ignoreError} from './libraryErrors';
import {restingTag} from './restingTag';

/** One session's use of the iOS sheet. `onEnded` gets the error that ended it. */
export function createIosReader({onEnded}) {
  let hasOpenedSheet = false;

  async function findTag({prompt}) {
    restingTag.noteSearchStarted();
    if (hasOpenedSheet) {
      showProgress(prompt);
      await NfcManager.restartTechnologyRequestIOS();
    } else {
      await openSheet(prompt);
    }

    const {id} = await NfcManager.getTag({readNdef: false});
    if (!id) {
      return null;
    }
    restingTag.noteFound(id);
    return {uid: id, maxReplyLength: Infinity};
  }

  async function openSheet(prompt) {
    hasOpenedSheet = true;
    await NfcManager.requestTechnology(NfcTech.NfcA, {alertMessage: prompt});
    // With the request answered, only this event says why the sheet ends.
    // It reports the user's cancel as null.
    NfcManager.setEventListener(NfcEvents.SessionClosed, error =>
      onEnded(error ?? new NfcError.UserCancel()),
    );
  }

  return {findTag, showProgress, close};
}

function showProgress(text) {
  // Rejects once the sheet has gone, which the user can cause at any moment.
  NfcManager.setAlertMessageIOS(text).catch(ignoreError);
}

async function close({message, failed}) {
  if (failed) {
    await NfcManager.invalidateSessionWithErrorIOS(message).catch(ignoreError);
  } else if (message) {
    showProgress(message);
  }
  await NfcManager.cancelTechnologyRequest();
}
