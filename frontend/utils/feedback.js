import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast(title, detail) {
  Toast.show({ type: 'app', text1: title, text2: detail, visibilityTime: detail ? 6000 : 4000 });
  AccessibilityInfo.announceForAccessibility([title, detail].filter(Boolean).join('. '));
}

// Not every device can vibrate, and nothing depends on it.
const vibrate = (type) => Promise.resolve(notificationAsync(type)).catch(() => {});

export const hapticSuccess = () => vibrate(NotificationFeedbackType.Success);

export const hapticRefusal = () => vibrate(NotificationFeedbackType.Warning);
