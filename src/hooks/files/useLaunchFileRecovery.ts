import { useStore } from 'jotai';
import { useEffect } from 'react';

import { hasLaunchRecoveryStartedAtom, recoveredDraftAtom } from '@/atoms/recoveredDraft';
import { useImportDocuments } from '@/hooks/documents/useImportDocuments';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useServiceContext } from '@/hooks/useServiceContext';
import { recoverFilesAtLaunch } from '@/services/files/recoverFilesAtLaunch';

/**
 * Once per launch, after the first render: resumes a pick that the system interrupted, and deletes
 * unused files. It needs no plan, so any screen that can be the first one may call it.
 */
export function useLaunchFileRecovery(): void {
  const navigation = useAppNavigation();
  const serviceContext = useServiceContext();
  const store = useStore();
  const importDocuments = useImportDocuments();

  const recoverFiles = useAction('Your last photo could not be added', async () => {
    const interruptedPick = await recoverFilesAtLaunch(serviceContext);
    if (!interruptedPick) return;

    const { purpose, formState, photos } = interruptedPick;
    if (purpose === 'receipt') {
      store.set(recoveredDraftAtom, { formState, photos });
      navigation.navigate('Tabs', { screen: 'Expenses' });
      navigation.navigate('ExpenseEdit', { restoresDraft: true });
    } else {
      navigation.navigate('Tabs', { screen: 'Documents' });
      await importDocuments('camera', photos);
    }
  });

  useEffect(() => {
    if (store.get(hasLaunchRecoveryStartedAtom)) return;
    store.set(hasLaunchRecoveryStartedAtom, true);
    void recoverFiles();
  }, [store, recoverFiles]);
}
