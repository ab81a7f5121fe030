import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GAP} from '../../constants/theme';

/** A screen of cards that scrolls, and ends clear of the home bar. */
export default function Page({children}) {
  const paddingBottom = GAP + useSafeAreaInsets().bottom;
  return (
    <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: GAP, gap: GAP},
});
