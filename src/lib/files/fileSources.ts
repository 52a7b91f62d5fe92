import type { Option } from '@/lib/types/common';

export type FileSource = 'camera' | 'library' | 'files';

export const FILE_SOURCE_OPTIONS: Required<Option<FileSource>>[] = [
  { value: 'camera', label: 'Camera', icon: 'camera-outline' },
  { value: 'library', label: 'Photo library', icon: 'images-outline' },
  { value: 'files', label: 'Files', icon: 'folder-outline' },
];
