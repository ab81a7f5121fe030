import {useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {backUpConfigurationAtom} from '../../state/archive';
import {useFormat} from '../../state/language';
import {showSuccess} from '../../state/toasts';
import BackupForm from './BackupForm';

/** Resolves true once the working configuration is in the Archive. */
export default function SaveBackupSheet({
  configuration: {model, device},
  close,
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const backUp = useSetAtom(backUpConfigurationAtom);

  async function save(labels) {
    await backUp(labels);
    showSuccess(t('backup.saved'));
  }

  return (
    <BackupForm
      title={t('backup.save')}
      initialName={`${model.code} ${format.date(new Date())}`}
      initialNote={device?.serial ? format.serial(device) : ''}
      onSave={save}
      close={close}
    />
  );
}
