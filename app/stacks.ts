import { GuideStack } from './guide/GuideStack';
import { LearnStack } from './learn/LearnStack';
import { SettingsStack } from './settings/SettingsStack';
import { ToolsStack } from './tools/ToolsStack';

/**
 * Everything beyond the Dashboard, as one file on the web. With several, Expo would move the
 * libraries they share back onto the start path.
 */
export const stacks = {
  Tools: () => ToolsStack,
  Learn: () => LearnStack,
  Guide: () => GuideStack,
  Settings: () => SettingsStack,
};
