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
  const configuration = useAtomValue(configurationAtom);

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
