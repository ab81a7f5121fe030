import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {
  readTypedNumber,
  withOppositeSign,
} from '../../configuration/typedNumber';
import {GAP, MONOSPACE, RADIUS} from '../../constants/theme';
import {clampToRange, storedRange} from '../../memory/values';
import {useFormat} from '../../state/language';
import ActionButton from '../common/ActionButton';
import FieldError from '../common/FieldError';
import {Code, Strong} from '../common/Typography';
import EditorFrame from './EditorFrame';
import StepperKey from '../common/StepperKey';

export default function NumberEditor(props) {
  const {parameter, value, close} = props;
  const {t} = useTranslation();
  const {colors} = useTheme();
  const format = useFormat();
  const digits = stored => format.digits(parameter, stored);
  const [text, setText] = useState(digits(value));
  const show = stored => setText(digits(stored));

  const {min, max} = storedRange(parameter);
  const typed = readTypedNumber(text, parameter, format.decimalMark);

  function step(by) {
    const next = typed.nearest ?? (typed.value ?? value) + by;
    show(clampToRange(parameter, next));
  }

  const glow = {color: typed.problem ? colors.glowFault : colors.glow};
  return (
    <EditorFrame {...props} draft={typed.value} onReset={show}>
      <View style={[styles.window, {backgroundColor: colors.readout}]}>
        <TextInput
          aria-label={t('editor.value')}
          inputMode="decimal"
          selectTextOnFocus
          autoCorrect={false}
          maxFontSizeMultiplier={1.3}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => !typed.problem && close(typed.value)}
          style={[styles.input, glow]}
        />
        {parameter.unit && (
          <Code style={[styles.unit, glow]}>{parameter.unit}</Code>
        )}
      </View>

      {typed.problem && (
        <FieldError
          text={t(`editor.problem.${typed.problem}`, {
            min: digits(min),
            max: format.value(parameter, max),
          })}
        />
      )}
      {typed.nearest !== undefined && (
        <ActionButton
          label={t('editor.use', {value: digits(typed.nearest)})}
          onPress={() => show(typed.nearest)}
        />
      )}
      {typed.rounded && (
        <Strong aria-live="polite">
          {t('editor.rounded', {value: format.value(parameter, typed.value)})}
        </Strong>
      )}

      <View style={styles.keys}>
        <StepperKey
          symbol="−"
          label={t('editor.decrease')}
          repeats
          disabled={typed.value === min}
          onPress={() => step(-1)}
        />
        {min < 0 && (
          <StepperKey
            symbol="±"
            label={t('editor.changeSign')}
            onPress={() => setText(withOppositeSign(text))}
          />
        )}
        <StepperKey
          symbol="+"
          label={t('editor.increase')}
          repeats
          disabled={typed.value === max}
          onPress={() => step(1)}
        />
      </View>
    </EditorFrame>
  );
}

const styles = StyleSheet.create({
  window: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GAP,
    borderRadius: RADIUS,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 64,
    fontFamily: MONOSPACE,
    fontSize: 34,
    fontWeight: '700',
    textAlign: 'right',
  },
  unit: {fontSize: 20},
  keys: {flexDirection: 'row', gap: 8},
});
