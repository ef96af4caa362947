import { addBookmark, keepPlace, markChapter, removeBookmark } from '@/lib/commands/reading';
import { useAutosave } from './useAutosave';
import { useStored } from './useStored';
import { useWrite } from './useWrite';

/** The most recently read chapter first. */
export const useReadingStates = () => useStored(['reading'], (db) => db.list('reading'));

export const useChapterState = (chapterId: string) =>
  useStored(['chapter', chapterId], async (db) => ({
    reading: await db.get('reading', chapterId),
    bookmarks: await db.list('bookmarks', { scope: chapterId }),
  }));

export const useBookmarks = () => useStored(['bookmarks'], (db) => db.list('bookmarks'));

export const useKeepPlace = () => useAutosave(keepPlace);
export const useMarkChapter = () => useWrite(markChapter);
export const useAddBookmark = () => useWrite(addBookmark);
export const useRemoveBookmark = () => useWrite(removeBookmark);
