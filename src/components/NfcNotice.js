import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {Failure, FailureCode} from '../constants/failures';
import {nfcStatusAtom} from '../state/phone';
import {servicesAtom} from '../state/services';
import ActionButton from './common/ActionButton';
import FailureNotice from './common/FailureNotice';

/** Says why the phone cannot talk to devices, whenever it cannot. */
export default function NfcNotice() {
  const {t} = useTranslation();
  const {radio} = useAtomValue(servicesAtom);
  const status = useAtomValue(nfcStatusAtom);

  if (status === 'absent') {
    return <FailureNotice failure={new Failure(FailureCode.nfcAbsent)} />;
  }
  if (status === 'off') {
    return (
      <FailureNotice failure={new Failure(FailureCode.nfcOff)}>
        <ActionButton
          kind="primary"
          label={t('scan.openNfcSettings')}
          onPress={() => radio.openSettings()}
        />
      </FailureNotice>
    );
  }
  return null;
}
