import {StyleSheet, Text} from 'react-native';
import {useTheme} from 'react-native-paper';
import {MONOSPACE} from '../../constants/theme';

export function Title({style, ...props}) {
  const {ink} = useTheme().paint;
  return <Text role="heading" style={[styles.title, ink, style]} {...props} />;
}

export function SectionTitle({style, ...props}) {
  return <Muted role="heading" style={[styles.section, style]} {...props} />;
}

export function Strong({style, ...props}) {
  const {ink} = useTheme().paint;
  return <Text style={[styles.strong, ink, style]} {...props} />;
}

export function Body({style, ...props}) {
  const {ink} = useTheme().paint;
  return <Text style={[styles.body, ink, style]} {...props} />;
}

export function Muted({style, ...props}) {
  const {mutedInk} = useTheme().paint;
  return <Text style={[styles.muted, mutedInk, style]} {...props} />;
}

/** A model code or a keypad code, as printed on the instrument. */
export function Code({style, ...props}) {
  const {ink} = useTheme().paint;
  return <Text style={[styles.code, ink, style]} {...props} />;
}

const styles = StyleSheet.create({
  title: {fontSize: 21, fontWeight: '700'},
  section: {fontSize: 15, fontWeight: '700'},
  body: {fontSize: 16},
  strong: {fontSize: 16, fontWeight: '700'},
  muted: {fontSize: 14},
  code: {fontFamily: MONOSPACE, fontSize: 16, fontWeight: '700'},
});
