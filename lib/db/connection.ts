import { createRepository, type Repository } from './repository';
import { openSqliteDriver } from './sqliteDriver';

let opening: Promise<Repository> | undefined;

/** The app's one repository, opened on first use. */
export const getRepository = () => (opening ??= openSqliteDriver().then(createRepository));

/** Swaps in another repository, such as the in-memory one. */
export function replaceRepository(repository: Promise<Repository> | undefined) {
  opening = repository;
}
