import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GAP} from '../../constants/theme';
import Icon from '../common/Icon';
import PressableRow from '../common/PressableRow';
import {Body, Strong} from '../common/Typography';

/** An option's name and its value in words. Pressing it opens a sheet. */
export default function OptionRow({label, text, onPress}) {
  const {colors} = useTheme();
  return (
    <PressableRow label={`${label}, ${text}`} onPress={onPress}>
      <View style={styles.words}>
        <Strong style={styles.label}>{label}</Strong>
        <Body style={styles.text}>{text}</Body>
      </View>
      <Icon name="chevron-forward" color={colors.onSurfaceVariant} />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  words: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAP},
  label: {flex: 1},
  text: {maxWidth: '60%', textAlign: 'right'},
});
