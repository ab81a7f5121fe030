import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GAP} from '../../constants/theme';
import {periodText} from '../../logger/chartText';
import {useFormat} from '../../state/language';
import Panel from '../common/Panel';
import {Muted} from '../common/Typography';
import {useAnnouncement} from '../common/useAnnouncement';
import StepperKey from '../editor/StepperKey';
import ChartArea from './ChartArea';
import ChoiceRow from './ChoiceRow';
import {RANGES, useChartWindow} from './useChartWindow';

const ZOOM_STEP = 2;
const PAN_STEP = 0.5;

/** The chart, with its time range above and keys for its gestures below. */
export default function ChartPanel({log, readAt, prefs}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {range, slice, moves, pickRange, pan, zoom} = useChartWindow(
    log[0],
    readAt,
  );
  const period = slice.count > 0 ? periodText(log[0], slice, format) : null;
  useAnnouncement(period);

  const moveKey = (move, symbol, onPress) => (
    <StepperKey
      symbol={symbol}
      label={t(`logger.move.${move}`)}
      disabled={!moves[move]}
      onPress={onPress}
    />
  );

  return (
    <Panel flush>
      <ChoiceRow
        label={t('logger.range')}
        hint={t('logger.rangeHint', {time: format.dateTime(readAt)})}
        choices={RANGES.map(value => ({
          value,
          label: t(`logger.ranges.${value}`),
        }))}
        value={range}
        onChange={pickRange}
      />
      <ChartArea log={log} prefs={prefs} {...slice} onPan={pan} onZoom={zoom} />
      <View style={styles.foot}>
        {period && (
          <Muted testID="logger-period" style={styles.period}>
            {period}
          </Muted>
        )}
        <View style={styles.keys}>
          {moveKey('earlier', '‹', () => pan(-PAN_STEP))}
          {moveKey('zoomOut', '−', () => zoom(1 / ZOOM_STEP))}
          {moveKey('zoomIn', '+', () => zoom(ZOOM_STEP))}
          {moveKey('later', '›', () => pan(PAN_STEP))}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  foot: {padding: GAP, paddingTop: 8, gap: 8},
  period: {textAlign: 'center', fontVariant: ['tabular-nums']},
  keys: {flexDirection: 'row', gap: 8},
});
