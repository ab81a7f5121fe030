import {LINE_COLORS} from '../../constants/theme';

const PALETTE = Object.values(LINE_COLORS);
// Solid, dashed, dotted and dash-dot, in line widths.
const DASHES = [undefined, [4, 3], [0.5, 2.5], [5, 2.5, 0.5, 2.5]];

/** How a channel is drawn. Its dashes tell it apart where colour cannot. */
export function lineStyle({colors, lineWidth}, channel) {
  const dashes = DASHES[channel % DASHES.length];
  return {
    color: colors[channel] ?? PALETTE[channel % PALETTE.length],
    strokeWidth: lineWidth,
    strokeLinecap: 'round',
    strokeDasharray: dashes?.map(length => length * lineWidth),
  };
}
