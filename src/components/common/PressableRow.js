import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {GAP, TOUCH_TARGET} from '../../constants/theme';

/** A full-width line that is one control. It is a button unless given a role. */
export default function PressableRow({label, onPress, children, ...props}) {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      {...props}>
      <View style={styles.row}>{children}</View>
    </TouchableRipple>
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
