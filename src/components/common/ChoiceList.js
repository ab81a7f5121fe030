import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Icon from './Icon';
import PressableRow from './PressableRow';
import {Body} from './Typography';

/** Radio buttons, one for each `{value, label}` of `choices`. */
export default function ChoiceList({label, choices, value, onChange}) {
  const {colors} = useTheme();
  return (
    <View role="radiogroup" aria-label={label}>
      {choices.map(choice => {
        const isChosen = choice.value === value;
        return (
          <PressableRow
            key={choice.value}
            role="radio"
            label={choice.label}
            aria-checked={isChosen}
            onPress={() => onChange(choice.value)}>
            <Icon
              name={isChosen ? 'radio-button-on' : 'radio-button-off'}
              color={isChosen ? colors.primary : colors.outline}
              size={24}
            />
            <Body style={[styles.label, isChosen && styles.chosen]}>
              {choice.label}
            </Body>
          </PressableRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1, fontSize: 17},
  chosen: {fontWeight: '700'},
});
