import {StyleSheet, Text, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS} from '../../constants/theme';
import Icon from './Icon';

export default function Badge({tone, icon, text}) {
  const {colors} = useTheme();
  const color = colors[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Container`]}]}>
      <Icon name={icon} color={color} size={13} />
      <Text style={[styles.text, {color}]}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: RADIUS,
  },
  text: {fontSize: 14, fontWeight: '700'},
});
