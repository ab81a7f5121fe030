import {useMemo} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

// How far a finger moves before it counts as a pan or as a scroll of the page.
const SLOP = 8;
// About what chart-kit keeps beside the plot for its labels.
const LEFT_MARGIN = 42;
const RIGHT_MARGIN = 22;

/** Reports drags and pinches in fractions of the plot's width. */
export function useChartGestures(chartWidth, onPan, onZoom) {
  const plotWidth = chartWidth - LEFT_MARGIN - RIGHT_MARGIN;

  // Each new config is sent to the native side, so they last through a drag.
  const configs = useMemo(
    () => ({
      pan: {
        testID: 'logger-pan',
        activeOffsetX: [-SLOP, SLOP],
        failOffsetY: [-SLOP, SLOP],
        averageTouches: true,
        onUpdate: ({changeX}) => onPan(-changeX / plotWidth),
      },
      pinch: {
        testID: 'logger-pinch',
        onUpdate: ({scaleChange, focalX}) =>
          onZoom(scaleChange, (focalX - LEFT_MARGIN) / plotWidth),
      },
    }),
    [plotWidth, onPan, onZoom],
  );

  return useSimultaneousGestures(
    usePanGesture(configs.pan),
    usePinchGesture(configs.pinch),
  );
}
