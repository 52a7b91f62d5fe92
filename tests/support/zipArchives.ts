import { crc32, deflateRawSync } from 'node:zlib';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js/lib/zip-no-worker.js';

const DEFLATE_METHOD = 8;

const encodeUint16 = (...values) => Buffer.from(Uint16Array.from(values).buffer);
const encodeUint32 = (...values) => Buffer.from(Uint32Array.from(values).buffer);

/**
 * Writes `{ path, bytes }` entries as another tool would: deflated by zlib, with no data descriptor
 * and no UTF-8 flag. An entry may also set `pathEncoding`, `flags` or a false `declaredSize`.
 */
export function zipEntries(entries) {
  const localRecords = [];
  const directoryRecords = [];
  let offset = 0;

  for (const { path, bytes, pathEncoding, flags = 0, declaredSize = bytes.length } of entries) {
    const name = Buffer.from(path, pathEncoding);
    const data = deflateRawSync(bytes);
    const header = Buffer.concat([
      encodeUint16(20, flags, DEFLATE_METHOD, 0, 33),
      encodeUint32(crc32(bytes), data.length, declaredSize),
      encodeUint16(name.length, 0),
    ]);
    const localRecord = Buffer.concat([Buffer.from('PK\x03\x04'), header, name, data]);
    localRecords.push(localRecord);
    directoryRecords.push(
      Buffer.from('PK\x01\x02\x14\0'),
      header,
      Buffer.alloc(10),
      encodeUint32(offset),
      name,
    );
    offset += localRecord.length;
  }

  const directory = Buffer.concat(directoryRecords);
  const endRecord = [
    Buffer.from('PK\x05\x06'),
    encodeUint16(0, 0, entries.length, entries.length),
    encodeUint32(directory.length, offset),
    encodeUint16(0),
  ];
  return new Uint8Array(Buffer.concat([...localRecords, directory, ...endRecord]));
}

/** Returns the `{ path, bytes }` entries of `archiveBytes`. */
export async function unzipEntries(archiveBytes) {
  const entries = [];
  for (const entry of await new ZipReader(new Uint8ArrayReader(archiveBytes)).getEntries()) {
    entries.push({ path: entry.filename, bytes: await entry.getData(new Uint8ArrayWriter()) });
  }
  return entries;
}
