import {useTranslation} from 'react-i18next';
import ActionButton from '../common/ActionButton';
import ButtonRow from '../common/ButtonRow';

/** The foot of a form: Cancel, and its main button. */
export default function FormButtons({onCancel, ...mainButton}) {
  const {t} = useTranslation();
  return (
    <ButtonRow>
      <ActionButton label={t('common.cancel')} onPress={onCancel} />
      <ActionButton kind="primary" {...mainButton} />
    </ButtonRow>
  );
}
