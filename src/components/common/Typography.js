import {StyleSheet} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {MONOSPACE} from '../../constants/theme';

export function Title({style, ...props}) {
  return <Text role="heading" style={[styles.title, style]} {...props} />;
}

export function SectionTitle({style, ...props}) {
  return <Muted role="heading" style={[styles.section, style]} {...props} />;
}

export function Strong({style, ...props}) {
  return <Text style={[styles.body, styles.strong, style]} {...props} />;
}

export function Body({style, ...props}) {
  return <Text style={[styles.body, style]} {...props} />;
}

export function Muted({style, ...props}) {
  const color = useTheme().colors.onSurfaceVariant;
  return <Text style={[styles.muted, {color}, style]} {...props} />;
}

/** A model code or a keypad code, as printed on the instrument. */
export function Code({style, ...props}) {
  return <Text style={[styles.code, style]} {...props} />;
}

const styles = StyleSheet.create({
  title: {fontSize: 21, fontWeight: '700'},
  section: {fontSize: 15, fontWeight: '700'},
  body: {fontSize: 16},
  strong: {fontWeight: '700'},
  muted: {fontSize: 14},
  code: {fontFamily: MONOSPACE, fontSize: 16, fontWeight: '700'},
});
