import {Children} from 'react';
import {StyleSheet, View} from 'react-native';

/** Buttons side by side where they fit, and one under the other where not. */
export default function ButtonRow({children}) {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  cell: {flexGrow: 1, minWidth: '40%', maxWidth: '100%'},
});
