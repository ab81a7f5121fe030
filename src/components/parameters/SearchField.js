import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {GAP, RADIUS, TOUCH_TARGET} from '../../constants/theme';
import Icon from '../common/Icon';
import IconAction from '../common/IconAction';

export default function SearchField({query, onChange}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={[styles.bar, {backgroundColor: colors.bezel}]}>
      <View
        style={[
          styles.field,
          {backgroundColor: colors.surface, borderColor: colors.outline},
        ]}>
        <Icon name="search" color={colors.onSurfaceVariant} size={20} />
        <TextInput
          role="searchbox"
          aria-label={t('parameters.search')}
          placeholder={t('parameters.search')}
          placeholderTextColor={colors.onSurfaceVariant}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={onChange}
          style={[styles.input, {color: colors.onSurface}]}
        />
        {query !== '' && (
          <IconAction
            icon="close-circle"
            label={t('parameters.clearSearch')}
            color={colors.onSurfaceVariant}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: GAP, paddingBottom: GAP},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: GAP,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  input: {flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, fontSize: 17},
});
