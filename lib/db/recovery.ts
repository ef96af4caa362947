/** What a platform can do about a database that would not open. A phone needs nothing. */
export async function recoverStorage() {}
