/** Returns `file` as a picker returns it: a copy in the cache. */
export async function pickFile({ platform }, file) {
  platform.pickers.queueResult([file]);
  const { files } = await platform.pickers.pickFiles();
  return files[0];
}
