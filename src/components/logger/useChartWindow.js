import {useMemo, useState} from 'react';
import {
  panned,
  possibleMoves,
  sliceOf,
  windowOfRange,
  zoomed,
} from '../../logger/sampleWindow';

function movedTo(sampleWindow) {
  const isWhole = !possibleMoves(sampleWindow).zoomOut;
  return {range: isWhole ? 'all' : null, sampleWindow};
}

/** The samples in view, and their time range: null once moved by hand. */
export function useChartWindow(series, readAt) {
  const [view, setView] = useState(() => movedTo(windowOfRange(series, 'all')));

  const actions = useMemo(
    () => ({
      pickRange: range =>
        setView({range, sampleWindow: windowOfRange(series, range, readAt)}),
      pan: fraction =>
        setView(now => movedTo(panned(now.sampleWindow, fraction))),
      zoom: (factor, focus) =>
        setView(now => movedTo(zoomed(now.sampleWindow, factor, focus))),
    }),
    [series, readAt],
  );

  return {
    range: view.range,
    slice: sliceOf(view.sampleWindow),
    moves: possibleMoves(view.sampleWindow),
    ...actions,
  };
}
