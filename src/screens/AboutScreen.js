import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {displayName} from '../../app.json';
import {version} from '../../package.json';
import Page from '../components/common/Page';
import Panel from '../components/common/Panel';
import {
  Body,
  Muted,
  SectionTitle,
  Title,
} from '../components/common/Typography';
import TouchAnimation from '../components/TouchAnimation';

export default function AboutScreen() {
  const {t} = useTranslation();
  return (
    <Page>
      <Panel>
        <View style={styles.masthead}>
          <TouchAnimation state="still" />
          <Title style={styles.name}>{displayName}</Title>
          <Muted>{t('about.version', {version})}</Muted>
        </View>
        <Body>{t('about.summary')}</Body>
      </Panel>
      {['privacy', 'limits'].map(topic => (
        <Panel key={topic}>
          <SectionTitle>{t(`about.${topic}.title`)}</SectionTitle>
          <Body>{t(`about.${topic}.text`)}</Body>
        </Panel>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  masthead: {alignItems: 'center', gap: 2},
  name: {fontSize: 28, marginTop: 12},
});
