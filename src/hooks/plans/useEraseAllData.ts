import { useSetAtom } from 'jotai';

import { cancelUploadsAtom } from '@/atoms/shareLinks';
import { toastsAtom } from '@/atoms/toasts';
import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { useToast } from '@/hooks/useToast';
import { eraseAllData } from '@/services/plans/eraseAllData';

export function useEraseAllData(): () => Promise<void> {
  const serviceContext = useServiceContext();
  const cancelUploads = useSetAtom(cancelUploadsAtom);
  const setToasts = useSetAtom(toastsAtom);
  const showToast = useToast();

  return useAction('Erasing did not finish', async () => {
    // A toast can quote a record or offer to restore one.
    setToasts([]);
    cancelUploads(() => true);
    await eraseAllData(serviceContext);
    showToast('Your data was erased from this phone');
  });
}
