import {StyleSheet} from 'react-native';
import {GAP, TOUCH_TARGET} from '../../constants/theme';
import Touchable from './Touchable';

/** A full-width line that is one control. */
export default function PressableRow({label, style, ...props}) {
  return (
    <Touchable aria-label={label} style={[styles.row, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET + 4,
    paddingHorizontal: GAP,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
