import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../state/language';
import {Muted, Strong} from '../common/Typography';

export default function LogHeading({device}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <View>
      <Strong role="heading">
        {format.modelAndSerial(device.model.code, device)}
      </Strong>
      <Muted>
        {t('logger.readAt', {time: format.dateTime(device.readAt)})}
      </Muted>
    </View>
  );
}
