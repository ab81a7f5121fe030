import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {canUseNfcAtom} from './phone';
import {abortWriteAtom, cancelWriteAtom, startWriteAtom} from './write';
import {WritePhase, writePhaseAtom} from './writeRun';

/**
 * A write runs only while its tab is in front and NFC can be used. One that
 * the phone interrupted waits for its device again as soon as it can.
 */
export function useWriteLifecycle(isInFront) {
  const canUseNfc = useAtomValue(canUseNfcAtom);
  const isPaused = useAtomValue(writePhaseAtom) === WritePhase.paused;
  const start = useSetAtom(startWriteAtom);
  const abort = useSetAtom(abortWriteAtom);
  const cancel = useSetAtom(cancelWriteAtom);

  useEffect(() => {
    if (!isInFront) {
      cancel();
    } else if (!canUseNfc) {
      abort();
    } else if (isPaused) {
      start();
    }
  }, [isInFront, canUseNfc, isPaused, start, abort, cancel]);

  useEffect(() => () => cancel(), [cancel]);
}
