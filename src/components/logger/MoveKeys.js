import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import StepperKey from '../common/StepperKey';

const ZOOM_STEP = 2;
const PAN_STEP = 0.5;

/** Zoom and pan without gestures. Each other prop says if a move is possible. */
function MoveKeys({onPan, onZoom, ...isPossible}) {
  const {t} = useTranslation();
  const moveKey = (move, symbol, onPress) => (
    <StepperKey
      symbol={symbol}
      label={t(`logger.move.${move}`)}
      disabled={!isPossible[move]}
      onPress={onPress}
    />
  );
  return (
    <View style={styles.keys}>
      {moveKey('earlier', '‹', () => onPan(-PAN_STEP))}
      {moveKey('zoomOut', '−', () => onZoom(1 / ZOOM_STEP))}
      {moveKey('zoomIn', '+', () => onZoom(ZOOM_STEP))}
      {moveKey('later', '›', () => onPan(PAN_STEP))}
    </View>
  );
}

export default memo(MoveKeys);

const styles = StyleSheet.create({
  keys: {flexDirection: 'row', gap: 8},
});
