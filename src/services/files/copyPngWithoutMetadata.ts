import type { FileReadHandle, FileStore, FileWriteHandle } from '@/platform/files';

const SIGNATURE_BYTE_COUNT = 8;
/** A chunk is its data length (4 bytes), its type (4), its data and a checksum (4). */
const CHUNK_HEADER_BYTE_COUNT = 8;
const CHUNK_CHECKSUM_BYTE_COUNT = 4;

/** The chunks that define the pixels and their colors. Exif and XMP are in other chunks. */
const IMAGE_CHUNK_TYPES = ['IHDR', 'PLTE', 'IDAT', 'IEND', 'tRNS', 'gAMA', 'cHRM', 'sRGB', 'iCCP'];

async function copyImageChunks(
  source: FileReadHandle,
  sourceSizeBytes: number,
  destination: FileWriteHandle,
): Promise<void> {
  await destination.appendBytes(await source.readBytes(0, SIGNATURE_BYTE_COUNT));

  let offset = SIGNATURE_BYTE_COUNT;
  while (offset + CHUNK_HEADER_BYTE_COUNT <= sourceSizeBytes) {
    const header = await source.readBytes(offset, CHUNK_HEADER_BYTE_COUNT);
    const dataByteCount = new DataView(header.buffer, header.byteOffset).getUint32(0);
    const chunkType = String.fromCharCode(...header.subarray(4));
    const chunkByteCount = CHUNK_HEADER_BYTE_COUNT + dataByteCount + CHUNK_CHECKSUM_BYTE_COUNT;
    if (offset + chunkByteCount > sourceSizeBytes) break;

    if (IMAGE_CHUNK_TYPES.includes(chunkType)) {
      await destination.appendBytes(await source.readBytes(offset, chunkByteCount));
    }
    if (chunkType === 'IEND') return;
    offset += chunkByteCount;
  }
  throw new Error(`the PNG is truncated at offset ${offset}`);
}

/** Copies a PNG without loss, leaving out its metadata. Rejects when it is not a complete PNG. */
export async function copyPngWithoutMetadata(
  files: FileStore,
  sourceUri: string,
  destinationUri: string,
): Promise<void> {
  const source = files.openForReading(sourceUri);
  let destination: FileWriteHandle | undefined;
  try {
    destination = files.openForWriting(destinationUri);
    await copyImageChunks(source, files.getSizeBytes(sourceUri) ?? 0, destination);
  } finally {
    destination?.close();
    source.close();
  }
}
