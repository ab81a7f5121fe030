import {memo} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useFormat} from '../../state/language';
import Icon from '../common/Icon';
import PressableRow from '../common/PressableRow';
import Readout from '../common/Readout';
import {Body, Code} from '../common/Typography';

// With less room than this for the label, the value moves to its own line.
const MIN_LABEL_WIDTH = 112;

function ParameterRow({parameter, value, isEdited, isFaulty, onEdit}) {
  const {colors, paint} = useTheme();
  const {fontScale} = useWindowDimensions();
  const format = useFormat();
  const {t} = format;
  const label = format.label(parameter);
  const spoken = [
    parameter.code,
    label,
    format.value(parameter, value),
    isEdited && t('parameters.isEdited'),
    isFaulty && t('parameters.isFaulty'),
  ];

  return (
    <PressableRow
      style={[styles.row, paint.card]}
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => onEdit(parameter)}>
      <View style={styles.line}>
        <View style={[styles.words, {flexBasis: MIN_LABEL_WIDTH * fontScale}]}>
          <View style={styles.code}>
            <Code>{parameter.code}</Code>
            {isEdited && (
              <Icon name="ellipse" color={colors.warning} size={13} />
            )}
            {isFaulty && (
              <Icon name="alert-circle" color={colors.error} size={18} />
            )}
          </View>
          <Body>{label}</Body>
        </View>
        <Readout parameter={parameter} value={value} isFaulty={isFaulty} />
      </View>
    </PressableRow>
  );
}

export default memo(ParameterRow);

const styles = StyleSheet.create({
  row: {borderWidth: 1, borderTopWidth: 0},
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  words: {flexGrow: 1, flexShrink: 1},
  code: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
