import {useStore} from 'jotai';
import {useMemo} from 'react';
import {asFailure} from '../../constants/failures';
import {
  deleteBackupAtom,
  importBackupAtom,
  readBackupAtom,
  readStock,
  rebuildIndexAtom,
  renameBackupAtom,
  shareBackupAtom,
} from '../../state/archive';
import {useFormat} from '../../state/language';
import {useAsk} from '../../state/sheet';
import {showSuccess} from '../../state/toasts';
import QuestionSheet from '../sheets/QuestionSheet';
import {useConfigurationFlows} from '../useConfigurationFlows';
import AdjustmentsSheet from './AdjustmentsSheet';
import BackupForm from './BackupForm';

function createFlows({store, ask, format, mayDropEdits, open}) {
  const {t} = format;

  async function tellAdjustments(title, adjustments) {
    if (Object.values(adjustments).some(list => list.length > 0)) {
      await ask(AdjustmentsSheet, {title, ...adjustments});
    }
  }

  async function openBackup(row) {
    const {configuration, adjustments} = await store.set(readBackupAtom, row);
    if (await mayDropEdits()) {
      await tellAdjustments(t('archive.adjusted.opened'), adjustments);
      await open(configuration);
    }
  }

  async function openStock(stock) {
    if (await mayDropEdits()) {
      await open(readStock(stock));
    }
  }

  function rename(row) {
    return ask(BackupForm, {
      title: t('archive.renameTitle'),
      initialName: row.name,
      onSave: ({name}) => store.set(renameBackupAtom, row, name),
    });
  }

  function share(row) {
    return store.set(shareBackupAtom, row);
  }

  async function remove(row) {
    const agreed = await ask(QuestionSheet, {
      title: t('archive.deleteTitle'),
      message: t('archive.deleteMessage', {name: row.name}),
      answers: [{label: t('archive.delete'), kind: 'danger', value: true}],
    });
    if (agreed) {
      await store.set(deleteBackupAtom, row);
    }
  }

  async function showActions(row) {
    const action = await ask(QuestionSheet, {
      title: row.name,
      message:
        `${row.modelCode} · ${format.dateTime(row.createdAt)}\n${row.note}`.trim(),
      answers: [
        {
          label: t('archive.open'),
          icon: 'folder-open-outline',
          kind: 'primary',
          value: openBackup,
        },
        {label: t('archive.rename'), icon: 'create-outline', value: rename},
        {label: t('archive.share'), icon: 'share-social-outline', value: share},
        {
          label: t('archive.delete'),
          icon: 'trash-outline',
          kind: 'danger',
          value: remove,
        },
      ],
    });
    await action?.(row);
  }

  async function importFile() {
    const imported = await store.set(importBackupAtom);
    if (imported) {
      await tellAdjustments(
        t('archive.adjusted.imported'),
        imported.adjustments,
      );
      showSuccess(t('archive.imported', {name: imported.backup.name}));
    }
  }

  async function rebuildIndex() {
    const {foundCount, damagedCount} = await store.set(rebuildIndexAtom);
    const title = t('archive.rebuilt', {count: foundCount});
    if (damagedCount === 0) {
      showSuccess(title);
    } else {
      const message = t('archive.rebuiltWithout', {count: damagedCount});
      await ask(QuestionSheet, {title, message});
    }
  }

  const reportingFailure = flow => async subject => {
    try {
      await flow(subject);
    } catch (error) {
      const {title, advice} = format.failure(asFailure(error));
      await ask(QuestionSheet, {title, message: advice});
    }
  };

  return {
    openBackup: reportingFailure(openBackup),
    openStock,
    showActions: reportingFailure(showActions),
    importFile: reportingFailure(importFile),
    rebuildIndex: reportingFailure(rebuildIndex),
  };
}

/** What users do in the Archive, with the questions that go with it. */
export function useArchiveFlows() {
  const store = useStore();
  const ask = useAsk();
  const format = useFormat();
  const {mayDropEdits, open} = useConfigurationFlows();
  return useMemo(
    () => createFlows({store, ask, format, mayDropEdits, open}),
    [store, ask, format, mayDropEdits, open],
  );
}
