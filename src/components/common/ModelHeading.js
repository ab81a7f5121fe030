import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Badge from './Badge';
import {Body, Code} from './Typography';

/** A model's code, name and Green Mode badge, with any further lines under it. */
export default function ModelHeading({model, children}) {
  const {t} = useTranslation();
  return (
    <View style={styles.heading}>
      <View style={styles.top}>
        <Code role="heading" style={styles.code}>
          {model.code}
        </Code>
        {model.hasGreenMode && (
          <Badge tone="success" icon="leaf" text={t('device.greenMode')} />
        )}
      </View>
      <Body>{t(`model.${model.code}`)}</Body>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexGrow: 1, flexShrink: 1, gap: 2},
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  code: {fontSize: 26},
});
