import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function show(type: 'success' | 'error', message: string, visibilityTime: number) {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  done: (message: string) => show('success', message, 2500),
  failed: (message: string) => show('error', message, 6000),
  failedWrite: () =>
    toast.failed('Could not save. Check that the device has free space, then try again.'),
};
