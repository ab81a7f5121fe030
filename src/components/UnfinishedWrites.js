import {useAtomValue, useSetAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {unsettledUidAtom} from '../state/configuration';
import {useFormat} from '../state/language';
import {useAsk} from '../state/sheet';
import {showFailureAtom} from '../state/toasts';
import {
  dismissRecordAtom,
  loadUnfinishedWritesAtom,
  unfinishedWritesAtom,
} from '../state/unfinishedWrites';
import ActionButton from './common/ActionButton';
import Notice from './common/Notice';
import QuestionSheet from './sheets/QuestionSheet';

function UnfinishedWrite({record, onReload}) {
  const {t} = useTranslation();
  const format = useFormat();
  const ask = useAsk();
  const dismissRecord = useSetAtom(dismissRecordAtom);
  const isLoaded = useAtomValue(unsettledUidAtom) === record.uid;
  const showFailure = useSetAtom(showFailureAtom);

  const device = record.unreadable
    ? t('device.tag', {uid: record.uid})
    : format.modelAndSerial(record.modelCode, record);
  const advice = isLoaded ? 'unfinished.writeAdvice' : 'unfinished.advice';
  const message = record.unreadable
    ? t('unfinished.unreadable')
    : t(advice, {time: format.dateTime(record.startedAt)});

  async function dismiss() {
    const agreed = await ask(QuestionSheet, {
      title: t('unfinished.dismiss.title'),
      message: t('unfinished.dismiss.message', {device}),
      answers: [
        {label: t('unfinished.dismiss.action'), kind: 'danger', value: true},
      ],
    });
    if (agreed) {
      await dismissRecord(record).catch(showFailure);
    }
  }

  return (
    <Notice title={t('unfinished.entry', {device})} message={message}>
      {record.unreadable && (
        <ActionButton label={t('common.readAgain')} onPress={onReload} />
      )}
      <ActionButton label={t('unfinished.dismiss.action')} onPress={dismiss} />
    </Notice>
  );
}

/** The devices that were left with a write unfinished. */
export default function UnfinishedWrites() {
  const {t} = useTranslation();
  const {records, failure} = useAtomValue(unfinishedWritesAtom);
  const reload = useSetAtom(loadUnfinishedWritesAtom);
  return (
    <>
      {failure && (
        <Notice tone="error" title={t('unfinished.listUnreadable')}>
          <ActionButton label={t('common.readAgain')} onPress={reload} />
        </Notice>
      )}
      {records.map(record => (
        <UnfinishedWrite key={record.uid} record={record} onReload={reload} />
      ))}
    </>
  );
}
