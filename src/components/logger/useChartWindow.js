import {useCallback, useState} from 'react';
import {
  panned,
  possibleMoves,
  sliceOf,
  wholeLog,
  windowSince,
  zoomed,
} from '../../logger/sampleWindow';

const HOUR_MS = 60 * 60 * 1000;
const HOURS_BEFORE_READ = {hour: 1, sixHours: 6, day: 24, week: 7 * 24};

export const RANGES = ['all', ...Object.keys(HOURS_BEFORE_READ)];

function movedTo(sampleWindow) {
  const isWhole = !possibleMoves(sampleWindow).zoomOut;
  return {range: isWhole ? 'all' : null, sampleWindow};
}

/** The samples in view, and which of RANGES they are: null once moved by hand. */
export function useChartWindow(series, readAt) {
  const [view, setView] = useState(() => movedTo(wholeLog(series)));

  function windowOf(range) {
    if (range === 'all') {
      return wholeLog(series);
    }
    const since = Date.parse(readAt) - HOURS_BEFORE_READ[range] * HOUR_MS;
    return windowSince(series, new Date(since));
  }

  const pan = useCallback(fraction => {
    setView(({sampleWindow}) => movedTo(panned(sampleWindow, fraction)));
  }, []);
  const zoom = useCallback((factor, focus) => {
    setView(({sampleWindow}) => movedTo(zoomed(sampleWindow, factor, focus)));
  }, []);

  return {
    range: view.range,
    slice: sliceOf(view.sampleWindow),
    moves: possibleMoves(view.sampleWindow),
    pickRange: range => setView({range, sampleWindow: windowOf(range)}),
    pan,
    zoom,
  };
}
