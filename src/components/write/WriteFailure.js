import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {FailureCode} from '../../constants/failures';
import {useFormat} from '../../state/language';
import {unfinishedWritesAtom} from '../../state/unfinishedWrites';
import {writeFailureWords} from '../../state/write';
import Notice from '../common/Notice';
import {Strong} from '../common/Typography';
import {useAnnouncement} from '../common/useAnnouncement';

/** Why a write stopped, what to do next, and what became of the device `uid`. */
export default function WriteFailure({failure, uid}) {
  const {t} = useTranslation();
  const unfinished = useAtomValue(unfinishedWritesAtom);
  const {title, advice} = writeFailureWords(useFormat(), failure);
  useAnnouncement(title);

  const mayHaveRecord =
    unfinished.records.some(record => record.uid === uid) ||
    unfinished.failure !== undefined ||
    failure.code === FailureCode.recordUnreadable;

  return (
    <Notice tone="error" title={title} message={advice}>
      {uid && (
        <Strong>
          {t(mayHaveRecord ? 'write.partlyWritten' : 'write.untouched')}
        </Strong>
      )}
    </Notice>
  );
}
