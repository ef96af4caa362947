import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { GuideRoutes } from '../routes';
import { stackDefaults } from '../stackDefaults';
import { BookmarksScreen } from './BookmarksScreen';
import { ChaptersScreen } from './ChaptersScreen';
import { ReaderScreen } from './ReaderScreen';

const { Navigator, Screen } = createNativeStackNavigator<GuideRoutes>();

export function GuideStack() {
  return (
    <Navigator {...stackDefaults}>
      <Screen name="Chapters" getComponent={() => ChaptersScreen} />
      <Screen name="Reader" getComponent={() => ReaderScreen} />
      <Screen name="Bookmarks" getComponent={() => BookmarksScreen} />
    </Navigator>
  );
}
