const ALREADY_IN_FIELD_MS = 1000;

let restingUid = null;
let searchStartedAt = null;

/**
 * The tag last handed out, for as long as the phone seems to have stayed on it.
 *
 * No phone reports that a tag has left, so this is an estimate: the phone has
 * stayed if a fresh search finds that tag first, and finds it at once.
 */
export const restingTag = {
  /** Null once the phone has moved. */
  uid: () => restingUid,

  noteHandedOut(uid) {
    restingUid = uid;
  },

  noteSearchStarted() {
    searchStartedAt = Date.now();
  },

  noteFound(uid) {
    const wasAlreadyInField =
      searchStartedAt !== null &&
      Date.now() - searchStartedAt < ALREADY_IN_FIELD_MS;
    searchStartedAt = null;
    if (!wasAlreadyInField || uid !== restingUid) {
      restingUid = null;
    }
  },
};
