import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../constants/theme';
import Icon from './Icon';
import PressableRow from './PressableRow';
import {Muted, Strong} from './Typography';

/** A slide switch whose whole row is the target. */
export default function ToggleRow({label, hint, value, disabled, onChange}) {
  const {colors} = useTheme();
  const trackColor = value ? colors.primary : colors.outline;
  return (
    <PressableRow
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}>
      <View style={styles.words}>
        <Strong>{label}</Strong>
        {hint && <Muted>{hint}</Muted>}
      </View>
      <View
        style={[
          styles.track,
          {backgroundColor: trackColor},
          value && styles.on,
          disabled && styles.disabled,
        ]}>
        <View style={[styles.knob, {backgroundColor: colors.surface}]}>
          {value && <Icon name="checkmark" color={trackColor} size={18} />}
        </View>
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1, gap: 2},
  track: {width: 54, padding: 3, borderRadius: RADIUS + 2},
  on: {alignItems: 'flex-end'},
  disabled: {opacity: 0.45},
  knob: {
    width: 24,
    height: 24,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
