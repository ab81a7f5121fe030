import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../state/language';
import {lastReadAtom} from '../../state/lastRead';
import ActionButton from '../common/ActionButton';
import ModelHeading from '../common/ModelHeading';
import Panel from '../common/Panel';
import {Body, Muted, SectionTitle} from '../common/Typography';

export default function LastReadCard() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const device = useAtomValue(lastReadAtom);

  return (
    <Panel>
      <SectionTitle>{t('scan.lastRead')}</SectionTitle>
      {device ? (
        <ModelHeading model={device.model}>
          <Muted>
            {format.serial(device)} · {format.dateTime(device.readAt)}
          </Muted>
        </ModelHeading>
      ) : (
        <Body>{t('scan.noLastRead')}</Body>
      )}
      {device?.model.hasLogger && (
        <ActionButton
          icon="analytics"
          label={t('screen.Logger')}
          onPress={() => navigation.navigate('Logger')}
        />
      )}
    </Panel>
  );
}
