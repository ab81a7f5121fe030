import {useAtomValue} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '../components/common/ActionButton';
import EmptyState from '../components/common/EmptyState';
import Page from '../components/common/Page';
import LogHeading from '../components/logger/LogHeading';
import LogViewer from '../components/logger/LogViewer';
import {extentOf} from '../logger/samples';
import {decodeLogger} from '../memory/logger';
import {lastReadAtom} from '../state/lastRead';

const ICONS = {empty: 'analytics-outline', unreadable: 'alert-circle-outline'};

/** Why a log has nothing to draw, or null if it has something. */
function problemOf(log) {
  if (log === null) {
    return 'unreadable';
  }
  const samples = log.flatMap(series => series.samples);
  if (samples.length === 0) {
    return 'empty';
  }
  return extentOf(samples) ? null : 'unreadable';
}

export default function LoggerScreen({navigation}) {
  const {t} = useTranslation();
  const device = useAtomValue(lastReadAtom);
  const {model, image} = device;
  const log = useMemo(
    () => (model.hasLogger ? decodeLogger(model, image) : []),
    [model, image],
  );
  const problem = problemOf(log);

  return (
    <Page>
      <LogHeading device={device} />
      {problem ? (
        <EmptyState
          icon={ICONS[problem]}
          title={t(`logger.${problem}.title`)}
          message={t(`logger.${problem}.message`)}>
          <ActionButton
            kind="primary"
            label={t('common.scanDevice')}
            onPress={() => navigation.popTo('Main', {screen: 'Scan'})}
          />
        </EmptyState>
      ) : (
        <LogViewer key={device.readAt} device={device} log={log} />
      )}
    </Page>
  );
}
