import type { Readable } from 'node:stream';

type ObjectSummary = { name: string; sizeBytes: number; modifiedAt: Date };

/** Holds opaque, immutable objects. A method resolves null when `name` does not exist. */
export type ObjectStore = {
  /** Resolves once the object is durable. No part of it is readable before `content` has ended. */
  writeObject(name: string, content: AsyncIterable<Buffer>): Promise<void>;
  streamFirstBytes(name: string, byteCount: number): Promise<Readable | null>;
  readLastBytes(name: string, byteCount: number): Promise<Buffer | null>;
  /** Resolves the size in bytes of the deleted object. */
  deleteObject(name: string): Promise<number | null>;
  /** Skips anything whose name fails `isObjectName`, so that unrelated files are never removed. */
  listObjects(): AsyncIterable<ObjectSummary>;
  /**
   * Removes unfinished writes that began before `cutoff`. Only a store that several servers share
   * needs it: at start-up, it cannot tell an abandoned write from another server's upload.
   */
  removeIncompleteWrites?(cutoff: Date): Promise<void>;
};

export const OBJECT_NAME_SUFFIX = '.share';

export function isObjectName(name: string): boolean {
  return name.endsWith(OBJECT_NAME_SUFFIX) && /^[0-9a-f]{64}\.\w+$/.test(name);
}
