import { DocumentDetailScreen } from '@/screens/documents/DocumentDetailScreen';
import { DocumentEditScreen } from '@/screens/documents/DocumentEditScreen';
import { FileViewerScreen } from '@/screens/files/FileViewerScreen';

import type { StackRoutes } from '../StackRoutes';

export const DOCUMENT_ROUTES: StackRoutes = {
  DocumentDetail: { component: DocumentDetailScreen },
  DocumentEdit: { component: DocumentEditScreen, isModal: true },
  FileViewer: { component: FileViewerScreen },
};
