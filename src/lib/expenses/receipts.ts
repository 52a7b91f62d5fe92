import { getExtension, JPEG_TYPE, PDF_TYPE } from '@/lib/files/fileTypes';

/** A checked file in the cache, which saving the expense copies to the private directory. */
export type PickedReceipt = { status: 'picked'; uri: string; extension: string };

export type Receipt = PickedReceipt | { status: 'stored'; path: string };

export function getReceiptMimeType(receipt: Receipt): string {
  const extension = receipt.status === 'picked' ? receipt.extension : getExtension(receipt.path);
  return extension === PDF_TYPE.extension ? PDF_TYPE.mimeType : JPEG_TYPE.mimeType;
}
