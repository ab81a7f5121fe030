import {useAtomValue, useSetAtom, useStore} from 'jotai';
import {useEffect} from 'react';
import {canUseNfcAtom} from './phone';
import {abortWriteAtom, cancelWriteAtom, startWriteAtom} from './write';
import {WritePhase, writePhaseAtom} from './writeRun';

/**
 * A write runs only while its tab is in front and NFC can be used. One that
 * the phone interrupted waits for its device again as soon as it can.
 */
export function useWriteLifecycle(isInFront) {
  const store = useStore();
  const canUseNfc = useAtomValue(canUseNfcAtom);
  const isPaused = useAtomValue(writePhaseAtom) === WritePhase.paused;
  const start = useSetAtom(startWriteAtom);
  const abort = useSetAtom(abortWriteAtom);
  const cancel = useSetAtom(cancelWriteAtom);

  // Straight from the store: commands would go on being sent until a redraw.
  useEffect(
    () =>
      store.sub(canUseNfcAtom, () => {
        if (!store.get(canUseNfcAtom)) {
          abort();
        }
      }),
    [store, abort],
  );

  useEffect(() => {
    if (!isInFront) {
      cancel();
    } else if (isPaused && canUseNfc) {
      start();
    }
  }, [isInFront, canUseNfc, isPaused, start, cancel]);

  useEffect(() => () => cancel(), [cancel]);
}
