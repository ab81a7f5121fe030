import {useTranslation} from 'react-i18next';
import ActionButton from '../common/ActionButton';
import Notice from '../common/Notice';
import {useConfigurationFlows} from '../useConfigurationFlows';

export default function FaultsNotice({count}) {
  const {t} = useTranslation();
  const {reviewFaults} = useConfigurationFlows();
  if (count === 0) {
    return null;
  }
  return (
    <Notice tone="error" title={t('integrity.uncorrected', {count})}>
      <ActionButton
        label={t('integrity.review')}
        onPress={() => reviewFaults('found')}
      />
    </Notice>
  );
}
