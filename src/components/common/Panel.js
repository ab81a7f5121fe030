import {StyleSheet, View} from 'react-native';
import {Card, useTheme} from 'react-native-paper';
import {GAP, RADIUS} from '../../constants/theme';

/** A flat card. A `flush` one has no padding, for rows that reach its edges. */
export default function Panel({flush = false, children}) {
  const {colors} = useTheme();
  return (
    <Card
      mode="outlined"
      style={[styles.card, {borderColor: colors.outlineVariant}]}>
      <View style={!flush && styles.padded}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS},
  padded: {padding: GAP, gap: GAP},
});
