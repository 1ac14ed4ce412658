import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A device without a motor rejects, which changes nothing for the member.
export const haptics = {
  tick: (): void => void selectionAsync().catch(() => undefined),
  arrival: (): void =>
    void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
};
