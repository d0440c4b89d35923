import {impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType} from 'expo-haptics';

export function vibrate(kind: 'tap' | 'warning' | 'error'): void {
  if (kind === 'tap') impactAsync(ImpactFeedbackStyle.Medium);
  else notificationAsync(kind === 'warning' ? NotificationFeedbackType.Warning : NotificationFeedbackType.Error);
}
