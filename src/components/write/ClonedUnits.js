import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {cloneRunAtom} from '../../state/writeRun';
import Badge from '../common/Badge';
import Panel from '../common/Panel';
import {SectionTitle} from '../common/Typography';

export default function ClonedUnits() {
  const {t} = useTranslation();
  const cloneRun = useAtomValue(cloneRunAtom);
  if (!cloneRun) {
    return null;
  }
  return (
    <Panel>
      <SectionTitle>
        {t('write.clone.done', {count: cloneRun.done.length})}
      </SectionTitle>
      <View style={styles.units}>
        {cloneRun.done.map(({uid, serial}) => (
          <Badge
            key={uid}
            tone="success"
            icon="checkmark"
            text={serial ?? uid}
          />
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  units: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
