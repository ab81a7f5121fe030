import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {lastReadAtom} from '../../state/lastRead';
import {useAsk} from '../../state/sheet';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';
import IconAction from '../common/IconAction';
import ModelHeading from '../common/ModelHeading';
import Panel from '../common/Panel';
import {Muted} from '../common/Typography';
import QuestionSheet from '../sheets/QuestionSheet';
import {useConfigurationFlows} from '../useConfigurationFlows';

function ConfigurationCard({model, device, origin, canRevert}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();
  const flows = useConfigurationFlows();
  const lastRead = useAtomValue(lastReadAtom);

  async function openLogger() {
    if (device && device.uid === lastRead?.uid) {
      navigation.navigate('Logger');
      return;
    }
    const wantsToScan = await ask(QuestionSheet, {
      title: t('parameters.noLog.title'),
      message: t('parameters.noLog.message'),
      answers: [{label: t('common.scanDevice'), kind: 'primary', value: true}],
    });
    if (wantsToScan) {
      navigation.navigate('Scan');
    }
  }

  return (
    <Panel>
      <View style={styles.top}>
        <ModelHeading model={model}>
          <Muted>{origin}</Muted>
        </ModelHeading>
        <IconAction
          icon="close"
          label={t('parameters.close')}
          onPress={flows.close}
        />
      </View>
      <ButtonRow>
        <ActionButton label={t('backup.save')} onPress={flows.saveBackup} />
        <ActionButton
          label={t('parameters.revert.action')}
          disabled={!canRevert}
          onPress={flows.revert}
        />
        {model.hasLogger && (
          <ActionButton
            icon="analytics"
            label={t('screen.Logger')}
            onPress={openLogger}
          />
        )}
      </ButtonRow>
    </Panel>
  );
}

export default memo(ConfigurationCard);

const styles = StyleSheet.create({
  top: {flexDirection: 'row', alignItems: 'flex-start'},
});
