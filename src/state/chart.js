import {atom} from 'jotai';
import {
  defaultChartPrefs,
  loadChartPrefs,
  saveChartPrefs,
} from '../logger/chartPrefs';
import {logToFile} from '../logger/csv';
import {formatAtom} from './language';
import {servicesAtom} from './services';

/**
 * The preferences of the model last charted, or null: `{model, prefs}`, with
 * either what is `stored` or the `readFailure` that hid it.
 */
export const chartAtom = atom(null);

export const loadChartAtom = atom(null, async (get, set, model) => {
  try {
    const prefs = await loadChartPrefs(get(servicesAtom).storage, model);
    set(chartAtom, {model, prefs, stored: prefs});
  } catch (readFailure) {
    set(chartAtom, {model, prefs: defaultChartPrefs(model), readFailure});
  }
});

/** Stores the preferences in use, even over ones that could not be read. */
export const storeChartPrefsAtom = atom(null, async (get, set) => {
  const {model, prefs} = get(chartAtom);
  await saveChartPrefs(get(servicesAtom).storage, model, prefs);
  set(chartAtom, chart => ({...chart, stored: prefs, readFailure: undefined}));
});

/**
 * Applies at once, and goes back if it cannot be stored. After a failed read
 * it stores nothing, as the phone may still hold the user's preferences.
 */
export const changeChartPrefsAtom = atom(null, async (get, set, changes) => {
  const prefs = {...get(chartAtom).prefs, ...changes};
  set(chartAtom, chart => ({...chart, prefs}));
  if (get(chartAtom).readFailure) {
    return;
  }
  try {
    await set(storeChartPrefsAtom);
  } catch (failure) {
    const isLatestChange = get(chartAtom).prefs === prefs;
    if (isLatestChange) {
      set(chartAtom, chart => ({...chart, prefs: chart.stored}));
    }
    throw failure;
  }
});

export const exportLogAtom = atom(null, async (get, set, device, log) => {
  await get(servicesAtom).files.share(logToFile(device, log, get(formatAtom)));
});
