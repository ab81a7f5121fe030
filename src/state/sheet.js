import {atom, useSetAtom} from 'jotai';

/** The one sheet that is open, or null. */
export const sheetAtom = atom(null);
export const isSheetOpenAtom = atom(get => get(sheetAtom) !== null);

let sheetsOpened = 0;

const askAtom = atom(null, (get, set, Component, props = {}) => {
  get(sheetAtom)?.close();
  return new Promise(resolve => {
    const key = ++sheetsOpened;
    function close(answer) {
      set(sheetAtom, sheet => (sheet?.key === key ? null : sheet));
      resolve(answer);
    }
    set(sheetAtom, {key, Component, props, close});
  });
});

/**
 * `await ask(Component, props)` shows a sheet, and resolves whatever the sheet
 * gives to its `close` prop: undefined if the user dismisses it.
 */
export function useAsk() {
  return useSetAtom(askAtom);
}
