import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { SettingsRoutes } from '../routes';
import { stackDefaults } from '../stackDefaults';
import { AboutScreen } from './AboutScreen';
import { PreferencesScreen } from './PreferencesScreen';

const { Navigator, Screen } = createNativeStackNavigator<SettingsRoutes>();

export function SettingsStack() {
  return (
    <Navigator {...stackDefaults}>
      <Screen name="Preferences" getComponent={() => PreferencesScreen} />
      <Screen name="About" getComponent={() => AboutScreen} />
    </Navigator>
  );
}
