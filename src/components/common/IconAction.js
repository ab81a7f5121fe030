import {StyleSheet} from 'react-native';
import {TouchableRipple, useTheme} from 'react-native-paper';
import {TOUCH_TARGET} from '../../constants/theme';
import Icon from './Icon';

export default function IconAction({icon, label, color, onPress}) {
  const {colors} = useTheme();
  const ink = color ?? colors.onSurface;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      rippleColor={`${ink}33`}
      onPress={() => onPress()}
      style={styles.target}>
      <Icon name={icon} color={ink} size={24} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
