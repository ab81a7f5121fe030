import {atom} from 'jotai';

export const WritePhase = Object.freeze({
  idle: 'idle',
  waiting: 'waiting',
  writing: 'writing',
  /** Interrupted, and waits again once NFC is on and the app is in front. */
  paused: 'paused',
  failed: 'failed',
  complete: 'complete',
});

export const NO_WRITE = Object.freeze({
  phase: WritePhase.idle,
  /** The device last in contact, and the only one that may carry the write on. */
  uid: null,
  awaitedUid: null,
  /** The device last touched and left alone. */
  ignoredUid: null,
  step: null,
  fraction: 0,
  failure: null,
  result: null,
});

export const writeRunAtom = atom(NO_WRITE);
export const writePhaseAtom = atom(get => get(writeRunAtom).phase);

/** The source's UID and the units `done`, while one set-up is being cloned. */
export const cloneRunAtom = atom(null);

export const isWriteUnderWayAtom = atom(get =>
  [WritePhase.waiting, WritePhase.writing].includes(get(writePhaseAtom)),
);

export const isWriteCompleteAtom = atom(
  get => get(writePhaseAtom) === WritePhase.complete,
);

export const clearWriteRunAtom = atom(null, (get, set) => {
  set(writeRunAtom, NO_WRITE);
  set(cloneRunAtom, null);
});
