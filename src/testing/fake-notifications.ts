import type { NotificationRequestInput, NotificationResponse } from 'expo-notifications';

/** Stands in for expo-notifications, from its types. `system` is the phone's side. */

const responders = new Set<(response: NotificationResponse) => void>();

export const system = {
  pending: new Map<string, NotificationRequestInput>(),
  channels: new Set<string>(),
  permission: { granted: true, canAskAgain: true },
  press(request: NotificationRequestInput, actionIdentifier: string): void {
    const response = { actionIdentifier, notification: { date: 0, request } } as NotificationResponse;
    responders.forEach((responder) => responder(response));
  },
};

const nothing = async (): Promise<void> => undefined;

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  AndroidAudioUsage: { ALARM: 4 },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  setNotificationHandler: nothing,
  setNotificationCategoryAsync: nothing,
  setNotificationChannelAsync: async (id: string) => void system.channels.add(id),
  scheduleNotificationAsync: async (request: NotificationRequestInput) =>
    void system.pending.set(request.identifier ?? '', request),
  cancelScheduledNotificationAsync: async (id: string) => void system.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.pending.clear(),
  getAllScheduledNotificationsAsync: async () => [...system.pending.values()],
  dismissNotificationAsync: nothing,
  dismissAllNotificationsAsync: nothing,
  getPermissionsAsync: async () => system.permission,
  requestPermissionsAsync: async () => system.permission,
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: nothing,
  addNotificationReceivedListener: () => ({ remove: nothing }),
  addNotificationResponseReceivedListener(responder: (response: NotificationResponse) => void) {
    responders.add(responder);
    return { remove: () => responders.delete(responder) };
  },
};
