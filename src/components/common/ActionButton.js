import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple, useTheme} from 'react-native-paper';
import {RADIUS, TOUCH_TARGET} from '../../constants/theme';
import Icon from './Icon';

function paletteOf(kind, colors) {
  const outlined = {fill: colors.surface, edge: colors.outline};
  return {
    primary: {
      fill: colors.primary,
      edge: colors.primary,
      ink: colors.onPrimary,
    },
    secondary: {...outlined, ink: colors.onSurface},
    danger: {...outlined, edge: colors.error, ink: colors.error},
  }[kind];
}

/** Paper's Button is 40 dp high and cuts long labels short. This one grows. */
export default function ActionButton({
  label,
  icon,
  kind = 'secondary',
  disabled = false,
  onPress,
  style,
  'aria-label': spokenLabel = label,
}) {
  const {fill, edge, ink} = paletteOf(kind, useTheme().colors);
  return (
    <TouchableRipple
      role="button"
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      rippleColor={`${ink}33`}
      style={[
        styles.button,
        {backgroundColor: fill, borderColor: edge},
        disabled && styles.disabled,
        style,
      ]}>
      <View style={styles.content}>
        {icon && <Icon name={icon} color={ink} size={20} />}
        <Text style={[styles.label, {color: ink}]}>{label}</Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: RADIUS, borderWidth: 1, justifyContent: 'center'},
  disabled: {opacity: 0.4},
  content: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: {flexShrink: 1, fontSize: 16, fontWeight: '600', textAlign: 'center'},
});
