import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {TOUCH_TARGET} from '../../constants/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconAction({icon, label, color, onPress}) {
  const {colors} = useTheme();
  const ink = color ?? colors.onSurface;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <Icon name={icon} color={ink} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
