const POOL_SIZE = 6;

/**
 * expo-sqlite makes its pool of files once. A tab closed during that leaves too few for a journal,
 * and the database would never open. Empty files complete the pool, and no data is touched.
 */
export async function recoverStorage() {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const names = await Array.fromAsync(pool.keys());
  if (names.length >= POOL_SIZE) return;
  for (let spare = names.length; spare < POOL_SIZE; spare += 1) {
    await pool.getFileHandle(`spare-${spare}`, { create: true });
  }
  location.reload();
}
