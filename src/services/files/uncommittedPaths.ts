/**
 * The private paths that a running `commitWithFiles` has reserved. No row uses them yet, and
 * `deleteUnusedFiles` must keep them.
 */
export const uncommittedPaths = new Set<string>();
