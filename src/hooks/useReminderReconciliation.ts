export function useReminderReconciliation(
  _onOpen: (certificationId: string) => void,
): void {}
