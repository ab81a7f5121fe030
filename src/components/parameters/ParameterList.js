import {memo, useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {outline} from '../../configuration/outline';
import {createSearch} from '../../configuration/search';
import {hasEdits} from '../../configuration/workingConfiguration';
import {GAP} from '../../constants/theme';
import {useFormat} from '../../state/language';
import EmptyState from '../common/EmptyState';
import {useConfigurationFlows} from '../useConfigurationFlows';
import ConfigurationCard from './ConfigurationCard';
import FaultsNotice from './FaultsNotice';
import GroupRow from './GroupRow';
import ParameterRow from './ParameterRow';

/** Groups start closed, and start open in the results of each search. */
function useOpenGroups(query) {
  const [toggled, setToggled] = useState({});
  const toggle = useCallback(
    group => {
      const key = `${group.id} ${query}`;
      setToggled(all => ({...all, [key]: !all[key]}));
    },
    [query],
  );
  const startsOpen = query !== '';
  const isOpen = group =>
    toggled[`${group.id} ${query}`] ? !startsOpen : startsOpen;
  return {isOpen, toggle};
}

function ParameterList({configuration, query}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {edit} = useConfigurationFlows();
  const {model, device, values, dirty, openFaults} = configuration;
  const {isOpen, toggle} = useOpenGroups(query);

  const search = useMemo(
    () => createSearch(model.parameters, format.label),
    [model, format],
  );
  const items = outline(configuration, query ? search(query) : null, isOpen);

  function renderItem({item: {group, parameter, ...heading}}) {
    return group ? (
      <GroupRow
        group={group}
        isOpen={heading.isOpen}
        editedCount={heading.editedCount}
        faultCount={heading.faultCount}
        onToggle={toggle}
      />
    ) : (
      <ParameterRow
        parameter={parameter}
        value={values[parameter.id]}
        isEdited={dirty.has(parameter.id)}
        isFaulty={openFaults.has(parameter.id)}
        onEdit={edit}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <ConfigurationCard
        model={model}
        device={device}
        origin={format.origin(configuration)}
        canRevert={hasEdits(configuration)}
      />
      <FaultsNotice count={openFaults.size} />
    </View>
  );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={query ? null : header}
      ListFooterComponent={query ? header : null}
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('parameters.noMatch.title')}
          message={t('parameters.noMatch.message', {query})}
        />
      }
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

export default memo(ParameterList);

const styles = StyleSheet.create({
  content: {paddingHorizontal: GAP, paddingBottom: GAP},
  header: {gap: GAP, paddingTop: GAP, paddingBottom: 6},
});
