import * as Haptics from 'expo-haptics';

export function playSelectionHaptic(): void {
  void Haptics.selectionAsync();
}

export function playResultHaptic(result: 'success' | 'error'): void {
  void Haptics.notificationAsync(
    result === 'success'
      ? Haptics.NotificationFeedbackType.Success
      : Haptics.NotificationFeedbackType.Error,
  );
}
