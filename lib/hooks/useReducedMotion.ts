import { useQuery } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

/** For motion outside Reanimated, which follows the system's setting by itself. */
export const useReducedMotion = () =>
  useQuery({
    queryKey: ['reduced-motion'],
    queryFn: () => AccessibilityInfo.isReduceMotionEnabled(),
  }).data ?? true;
