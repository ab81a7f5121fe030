import {useAtomValue, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider, useTheme} from 'react-native-paper';
import ChoiceList from '../components/common/ChoiceList';
import Icon from '../components/common/Icon';
import Page from '../components/common/Page';
import Panel from '../components/common/Panel';
import PressableRow from '../components/common/PressableRow';
import ToggleRow from '../components/common/ToggleRow';
import {SectionTitle, Strong} from '../components/common/Typography';
import {
  LANGUAGE_CHOICES,
  changeSettingsAtom,
  settingsAtom,
} from '../state/settings';
import {showFailureAtom} from '../state/toasts';

export default function SettingsScreen({navigation}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const settings = useAtomValue(settingsAtom);
  const changeSettings = useSetAtom(changeSettingsAtom);
  const showFailure = useSetAtom(showFailureAtom);
  const change = changes => changeSettings(changes).catch(showFailure);

  const linkTo = screen => (
    <PressableRow
      label={t(`screen.${screen}`)}
      onPress={() => navigation.navigate(screen)}>
      <Strong style={styles.link}>{t(`screen.${screen}`)}</Strong>
      <Icon name="chevron-forward" color={colors.onSurfaceVariant} />
    </PressableRow>
  );

  return (
    <Page>
      <SectionTitle>{t('settings.language')}</SectionTitle>
      <Panel flush>
        <ChoiceList
          label={t('settings.language')}
          choices={LANGUAGE_CHOICES.map(value => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={settings.language}
          onChange={language => change({language})}
        />
      </Panel>
      <Panel flush>
        <ToggleRow
          label={t('settings.sounds')}
          hint={t('settings.soundsHint')}
          value={settings.sounds}
          onChange={sounds => change({sounds})}
        />
      </Panel>
      <Panel flush>
        {linkTo('Models')}
        <Divider />
        {linkTo('About')}
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({
  link: {flex: 1},
});
