import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** A short buzz. It is a nicety, so a device that cannot give one is no error. */
export function buzz(kind: 'good' | 'bad') {
  const { AndroidHaptics, NotificationFeedbackType } = Haptics;
  const good = kind === 'good';
  // View feedback needs no VIBRATE permission, and every Android version has these two types.
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(
          good ? AndroidHaptics.Context_Click : AndroidHaptics.Long_Press,
        )
      : Haptics.notificationAsync(
          good ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
        );
  feedback.catch(() => undefined);
}
