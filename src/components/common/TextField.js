import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GAP, RADIUS, TOUCH_TARGET} from '../../constants/theme';
import FieldError from './FieldError';
import {Strong} from './Typography';

/** A text input with its label above it and its error below. */
export default function TextField({label, error, ...props}) {
  const {colors} = useTheme();
  const palette = {
    color: colors.onSurface,
    borderColor: error ? colors.error : colors.outline,
  };
  return (
    <View style={styles.field}>
      <Strong aria-hidden>{label}</Strong>
      <TextInput
        aria-label={label}
        style={[styles.input, palette]}
        {...props}
      />
      {error && <FieldError text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GAP,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS,
    fontSize: 17,
  },
});
