import {memo, useEffect, useMemo, useRef} from 'react';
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
import {useOpenGroups} from './useOpenGroups';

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

  const list = useRef(null);
  useEffect(() => {
    if (query) {
      list.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [query]);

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

  // While searching, it makes way for the results, which the keyboard would hide.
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
      ref={list}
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
      maxToRenderPerBatch={6}
      windowSize={3}
      contentContainerStyle={styles.content}
    />
  );
}

export default memo(ParameterList);

const styles = StyleSheet.create({
  content: {paddingHorizontal: GAP, paddingBottom: GAP},
  header: {gap: GAP, paddingTop: GAP, paddingBottom: 6},
});
