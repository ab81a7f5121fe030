import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ActionButton from './common/ActionButton';
import EmptyState from './common/EmptyState';
import Page from './common/Page';

/** An empty state with the two ways to get a working configuration. */
export default function NothingLoaded({icon, title, message, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      {children}
      <EmptyState icon={icon} title={title} message={message}>
        <ActionButton
          kind="primary"
          label={t('common.scanDevice')}
          onPress={() => navigation.navigate('Scan')}
        />
        <ActionButton
          label={t('common.openFile')}
          onPress={() => navigation.navigate('Archive')}
        />
      </EmptyState>
    </Page>
  );
}
