import {useNavigation} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  correctAll,
  hasUnsavedEdits,
  revertAll,
  setValues,
} from '../configuration/workingConfiguration';
import {
  changeConfigurationAtom,
  configurationAtom,
} from '../state/configuration';
import {useAsk} from '../state/sheet';
import SaveBackupSheet from './archive/SaveBackupSheet';
import EditorSheet from './editor/EditorSheet';
import IntegritySheet from './parameters/IntegritySheet';
import QuestionSheet from './sheets/QuestionSheet';

function createFlows({store, ask, navigation, t}) {
  const current = () => store.get(configurationAtom);
  const change = how => store.set(changeConfigurationAtom, how);

  async function edit(parameter) {
    const {id} = parameter;
    const {values, openFaults} = current();
    const props = {parameter, value: values[id], fault: openFaults.get(id)};
    const value = await ask(EditorSheet, props);
    if (value !== undefined) {
      change(configuration => setValues(configuration, {[id]: value}));
    }
  }

  /** Resolves whether the configuration is now free of faults. */
  async function reviewFaults(occasion) {
    const configuration = current();
    if (configuration.openFaults.size === 0) {
      return true;
    }
    const agreed = await ask(IntegritySheet, {configuration, occasion});
    return agreed === true && change(correctAll);
  }

  /** Resolves whether a backup was saved. */
  async function saveBackup() {
    if (!(await reviewFaults('backup'))) {
      return false;
    }
    return (await ask(SaveBackupSheet, {configuration: current()})) === true;
  }

  /** Resolves whether the working configuration may be replaced. */
  async function mayDropEdits() {
    if (!current() || !hasUnsavedEdits(current())) {
      return true;
    }
    const answer = await ask(QuestionSheet, {
      title: t('unsaved.title'),
      message: t('unsaved.message', {modelCode: current().model.code}),
      answers: [
        {label: t('backup.save'), kind: 'primary', value: 'save'},
        {label: t('unsaved.discard'), kind: 'danger', value: 'discard'},
      ],
    });
    return answer === 'save' ? saveBackup() : answer === 'discard';
  }

  /** Makes `configuration` the working one. Ask `mayDropEdits` first. */
  async function open(configuration, tab = 'Parameters') {
    if (change(() => configuration)) {
      navigation.navigate(tab);
      await reviewFaults('found');
    }
  }

  async function close() {
    if (await mayDropEdits()) {
      change(() => null);
    }
  }

  async function revert() {
    const agreed = await ask(QuestionSheet, {
      title: t('parameters.revert.title'),
      message: t('parameters.revert.message'),
      answers: [
        {label: t('parameters.revert.action'), kind: 'danger', value: true},
      ],
    });
    if (agreed) {
      change(revertAll);
    }
  }

  return {edit, reviewFaults, saveBackup, mayDropEdits, open, close, revert};
}

/** What users do to the working configuration, with the questions that go with it. */
export function useConfigurationFlows() {
  const store = useStore();
  const ask = useAsk();
  const navigation = useNavigation();
  const {t} = useTranslation();
  return useMemo(
    () => createFlows({store, ask, navigation, t}),
    [store, ask, navigation, t],
  );
}
