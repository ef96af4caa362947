/** Only a browser keeps the database in a pool of files. A phone needs nothing. */
export async function completeFilePool() {}
