import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  documentTagsAtom,
  importProgressAtom,
  searchableDocumentsAtom,
  sharedDocumentIdsAtom,
} from '@/atoms/documents';
import { DocumentFilters } from '@/components/documents/DocumentFilters';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { ImportStatus } from '@/components/documents/ImportStatus';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListScreen } from '@/components/layout/ListScreen';
import { WaitingLinksNotice } from '@/components/shareLinks/WaitingLinksNotice';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useAddDocuments } from '@/hooks/documents/useAddDocuments';
import { useSheet } from '@/hooks/useSheet';
import { filterDocuments } from '@/lib/documents/filterDocuments';
import { FILE_SOURCE_OPTIONS } from '@/lib/files/fileSources';

export function DocumentsScreen(): ReactNode {
  const searchableDocuments = useAtomValue(searchableDocumentsAtom);
  const tags = useAtomValue(documentTagsAtom);
  const sharedDocumentIds = useAtomValue(sharedDocumentIdsAtom);
  const importProgress = useAtomValue(importProgressAtom);
  const { isOpen, openSheet, closeSheet } = useSheet();

  const [query, setQuery] = useState('');
  const [pressedTag, setPressedTag] = useState<string | null>(null);
  const [importCount, setImportCount] = useState(0);

  // The pressed tag stops filtering once no document has it.
  const selectedTag = tags.find((tag) => tag === pressedTag) ?? null;
  const hasDocuments = searchableDocuments.length > 0;
  const addButton = { label: 'Add document', onPress: openSheet };

  function handleClearFilters(): void {
    setQuery('');
    setPressedTag(null);
  }

  const handleAdd = useAddDocuments(() => {
    handleClearFilters();
    setImportCount((count) => count + 1);
  });

  function renderEmptyState(): ReactElement | undefined {
    if (importProgress) return undefined;
    return hasDocuments ? (
      <EmptyState
        message="No documents match"
        button={{ label: 'Show all documents', onPress: handleClearFilters }}
      />
    ) : (
      <EmptyState
        message="No documents yet"
        detail="Keep certificates, insurance policies, the will and photos together. They stay on this phone unless you share them."
        button={addButton}
      />
    );
  }

  return (
    <>
      <ListScreen
        // Each import returns the list to its top, where the progress and the new rows appear.
        key={importCount}
        variant="root"
        title="Documents"
        floatingButton={hasDocuments && !importProgress ? { icon: 'add', ...addButton } : undefined}
        items={filterDocuments(searchableDocuments, query, selectedTag)}
        renderItem={({ item }) => (
          <DocumentRow document={item} isShared={sharedDocumentIds.has(item.id)} />
        )}
        listHeader={
          <View className="gap-2 pb-2">
            {importProgress && <ImportStatus {...importProgress} />}
            <WaitingLinksNotice />
            {hasDocuments && (
              <DocumentFilters
                query={query}
                tags={tags}
                selectedTag={selectedTag}
                onChangeQuery={setQuery}
                onSelectTag={setPressedTag}
              />
            )}
          </View>
        }
        emptyState={renderEmptyState()}
      />
      <MenuSheet
        title="Add a document"
        isOpen={isOpen}
        actions={FILE_SOURCE_OPTIONS.map(({ value, ...option }) => ({
          ...option,
          onPress: () => handleAdd(value),
        }))}
        onClose={closeSheet}
      />
    </>
  );
}
