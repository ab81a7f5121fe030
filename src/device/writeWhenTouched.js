import {isBrokenContact} from '../constants/failures';
import {writeDevice} from './writeDevice';

const MAX_FRUITLESS_ATTEMPTS = 3;

/**
 * Waits for a device and writes the job to it, over as many touches as it
 * takes. Once a write has met its device, it waits for that one and no other.
 *
 * `awaitedUid`   the device of an earlier try, if this carries one on
 * `ignoredUids`  devices to leave alone
 * `prompts`      `{first, again, other}`, for the system's NFC sheet
 *
 * Beyond what `writeDevice` tells it, the listener hears `onIgnored(uid)`,
 * `onContact({uid, awaitedUid})` and `onInterrupted(failure)`.
 */
export async function writeWhenTouched({
  port,
  job,
  records,
  listener,
  prompts,
  awaitedUid = null,
  ignoredUids = [],
}) {
  let wait = {prompt: prompts.first, newTouch: false};
  port.onLost(() => {
    wait = {prompt: prompts.again, newTouch: false};
  });

  let earlierTargets = [];
  function onRecord(record, targets) {
    earlierTargets = [...earlierTargets, ...targets];
    listener.onRecord(record, targets);
  }

  const finishedBlocks = new Set();
  let fruitlessAttempts = 0;
  function onBlock(fraction, block) {
    // A worn block is sent at every attempt, and that is no progress.
    if (!finishedBlocks.has(block)) {
      finishedBlocks.add(block);
      fruitlessAttempts = 0;
    }
    listener.onBlock(fraction, block);
  }

  for (;;) {
    const uid = await port.onTag(wait);
    if (awaitedUid ? uid !== awaitedUid : ignoredUids.includes(uid)) {
      listener.onIgnored(uid);
      wait = {prompt: prompts.other, newTouch: true};
      continue;
    }

    if (job.clone || uid === job.source.uid) {
      awaitedUid = uid;
    }
    listener.onContact({uid, awaitedUid});
    fruitlessAttempts += 1;
    try {
      return await writeDevice({
        port,
        uid,
        job,
        records,
        listener: {...listener, onRecord, onBlock},
        earlierTargets,
      });
    } catch (failure) {
      const givesUp = fruitlessAttempts === MAX_FRUITLESS_ATTEMPTS;
      if (givesUp || !isBrokenContact(failure)) {
        throw failure;
      }
      listener.onInterrupted(failure);
    }
  }
}
