import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

/** Not animated: a contact is over before an easing bar would catch up. */
export default function ProgressMeter({label, fraction}) {
  const {colors} = useTheme();
  const percent = Math.round(fraction * 100);
  const fill = {width: `${percent}%`, backgroundColor: colors.primary};
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.surfaceVariant}]}>
      <View style={[styles.bar, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 10, borderRadius: 2},
});
