import { useAction } from '@/hooks/useAction';
import { useServiceContext } from '@/hooks/useServiceContext';
import { shareNamedCopy, type TitledFile, viewNamedCopy } from '@/services/files/shareNamedCopy';

type FileActions = {
  sendFile(): Promise<void>;
  /** On iOS this works only while no modal is open. */
  openInSystemViewer(): Promise<void>;
};

/** Both actions show their own errors. */
export function useFileActions(file: TitledFile): FileActions {
  const serviceContext = useServiceContext();

  return {
    sendFile: useAction('This file could not be sent', () => shareNamedCopy(serviceContext, file)),
    openInSystemViewer: useAction('This file could not be opened', () =>
      viewNamedCopy(serviceContext, file),
    ),
  };
}
