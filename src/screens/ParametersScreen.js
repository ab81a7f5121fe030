import {useIsFocused} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import NothingLoaded from '../components/NothingLoaded';
import ParameterList from '../components/parameters/ParameterList';
import SearchField from '../components/parameters/SearchField';
import {configurationAtom} from '../state/configuration';

function SearchableParameters({configuration}) {
  const [query, setQuery] = useState('');
  const listQuery = useDeferredValue(query.trim());
  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <ParameterList configuration={configuration} query={listQuery} />
    </>
  );
}

export default function ParametersScreen() {
  const {t} = useTranslation();
  const current = useAtomValue(configurationAtom);
  // Behind another tab it redraws in spare time, so it never holds up a write.
  const deferred = useDeferredValue(current);
  const configuration = useIsFocused() ? current : deferred;

  if (!configuration) {
    return (
      <NothingLoaded
        icon="options-outline"
        title={t('parameters.empty.title')}
        message={t('parameters.empty.message')}
      />
    );
  }
  // Each newly loaded configuration starts with no search and its groups closed.
  return (
    <SearchableParameters
      key={configuration.id}
      configuration={configuration}
    />
  );
}
