import {StyleSheet, Text} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS, TOUCH_TARGET} from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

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
    <Touchable
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: fill, borderColor: edge},
        disabled && styles.disabled,
        style,
      ]}>
      {icon && <Icon name={icon} color={ink} size={20} />}
      <Text style={[styles.label, {color: ink}]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: {opacity: 0.4},
  button: {
    borderRadius: RADIUS,
    borderWidth: 1,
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
