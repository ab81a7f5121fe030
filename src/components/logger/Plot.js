import {View, useWindowDimensions} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {useTheme} from 'react-native-paper';
import {Circle} from 'react-native-svg';
import {CHART_GRID, MONOSPACE} from '../../constants/theme';
import {axisNumber, axisTime, chartSummary} from '../../logger/chartText';
import {extentOf, samplesIn, standsAlone} from '../../logger/samples';
import {useFormat} from '../../state/language';
import {lineStyle} from './lineStyle';

export const PLOT_HEIGHT = 250;
const INSET = 4;
const LABEL_SIZE = 12;
const MAX_LABEL_SCALE = 1.4;

/** A row for each instant in view: its index, and a sample under each channel. */
function rowsOf(visible, {first, count}) {
  return Array.from({length: count}, (_, offset) => {
    const index = first + offset;
    const cells = visible.map(each => [each.channel, each.samples[index]]);
    return {index, ...Object.fromEntries(cells)};
  });
}

/** An automatic axis fits the whole log, so that it holds still in a drag. */
function yDomainOf(visible, {yMode, yMin, yMax}) {
  return yMode === 'fixed'
    ? {min: yMin, max: yMax}
    : {...extentOf(visible.flatMap(series => series.samples)), nice: true};
}

/** chart-kit clips a line to the plot only if the line has a threshold. */
function clippingOf({yMode, yMin, yMax}) {
  return yMode === 'fixed' ? {threshold: {y: (yMin + yMax) / 2}} : {};
}

export default function Plot({visible, prefs, slice, width}) {
  const {colors} = useTheme();
  const format = useFormat();
  const {fontScale} = useWindowDimensions();
  const axisLabelSize = LABEL_SIZE * Math.min(fontScale, MAX_LABEL_SCALE);
  const yDomain = yDomainOf(visible, prefs);
  const timeLabel = index => axisTime(visible[0], index, slice.count);
  const inView = Object.fromEntries(
    visible.map(series => [series.channel, samplesIn(series, slice)]),
  );

  function renderPoint({seriesKey, dataIndex, value, x, y, color}) {
    const isWanted =
      prefs.showPoints || standsAlone(inView[seriesKey], dataIndex);
    if (!isWanted || value < yDomain.min || value > yDomain.max) {
      return null;
    }
    return <Circle cx={x} cy={y} r={1.5 + prefs.lineWidth / 2} fill={color} />;
  }

  return (
    <View style={{backgroundColor: colors.readout, paddingLeft: INSET}}>
      <LineChart
        // chart-kit updates its y labels a frame late, and not at all if it is
        // drawn again within that frame. So a new axis gets a new chart.
        key={`${yDomain.min} ${yDomain.max} ${prefs.yMode} ${width}`}
        accessibilityLabel={chartSummary(visible, slice, format)}
        width={width - 2 * INSET}
        height={PLOT_HEIGHT}
        data={rowsOf(visible, slice)}
        xKey="index"
        series={visible.map(({channel}) => ({
          yKey: String(channel),
          ...lineStyle(prefs, channel),
          ...clippingOf(prefs),
        }))}
        renderDot={renderPoint}
        yDomain={yDomain}
        formatXLabel={timeLabel}
        formatYLabel={value => axisNumber(value, format)}
        // Room for the last label, which is moved in from the edge.
        labelMinGap={2.5 * axisLabelSize}
        legend={false}
        showHorizontalGridLines
        showVerticalGridLines
        theme={{
          background: colors.readout,
          plotBackground: colors.readout,
          grid: CHART_GRID,
          mutedText: colors.onBezelMuted,
          typography: {fontFamily: MONOSPACE, axisLabelSize},
        }}
      />
    </View>
  );
}
