import * as Expo from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { t } from '../i18n';
import { KINDS, type Channel } from '../reminders/kinds';
import type { Notice, Notifier, Permission } from './notifier-type';

const ANDROID_12 = 31;
const CHANNELS: Channel[] = ['alarms', 'plan', 'health'];

let prepared: Promise<unknown> | undefined;

/** Android asks for permission only once a channel exists. */
function prepare(): Promise<unknown> {
  prepared ??= Promise.all([
    ...(Platform.OS === 'android' ? CHANNELS : []).map((channel) =>
      Expo.setNotificationChannelAsync(channel, {
        name: t(`reminders.channel.${channel}`),
        importance: Expo.AndroidImportance.HIGH,
        ...(channel === 'alarms' && { audioAttributes: { usage: Expo.AndroidAudioUsage.ALARM } }),
      }),
    ),
    ...Object.entries(KINDS)
      .filter(([, { buttons }]) => buttons.length)
      .map(([kind, { buttons }]) =>
        Expo.setNotificationCategoryAsync(
          kind,
          // With the app killed, a button that does not open it reaches no listener.
          buttons.map((identifier) => ({
            identifier,
            buttonTitle: t(`reminders.action.${identifier}`),
            options: { opensAppToForeground: true },
          })),
        ),
      ),
  ]).catch((error: unknown) => {
    prepared = undefined;
    throw error;
  });
  return prepared;
}

function triggerFor(at: Notice['at'], channelId: Channel): Expo.NotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Expo.SchedulableTriggerInputTypes;
  if (typeof at === 'number') return { type: DATE, date: at, channelId };
  const [hour = 0, minute = 0] = at.time.split(':').map(Number);
  return at.day === undefined
    ? { type: DAILY, hour, minute, channelId }
    : { type: WEEKLY, weekday: at.day + 1, hour, minute, channelId };
}

// The two systems hand triggers back in different shapes, so each request carries its own description.
function noticeOf({ content }: Expo.NotificationRequest): Notice | undefined {
  const json = content.data?.notice;
  return typeof json === 'string' ? JSON.parse(json) : undefined;
}

function permissionOf({ granted, canAskAgain }: Expo.NotificationPermissionsStatus): Permission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'denied';
}

// While the app is open, its own bar takes the banner's place.
Expo.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const expoNotifier: Notifier = {
  outlivesApp: true,

  async schedule(id, at, title, body, subject) {
    await prepare();
    const { channel, buttons } = KINDS[subject.kind];
    await Expo.scheduleNotificationAsync({
      identifier: id,
      trigger: triggerFor(at, channel),
      content: {
        title,
        body,
        sound: true,
        ...(buttons.length > 0 && { categoryIdentifier: subject.kind }),
        interruptionLevel: channel === 'alarms' ? 'timeSensitive' : 'active',
        data: { notice: JSON.stringify({ id, at, title, body, subject } satisfies Notice) },
      },
    });
  },

  cancel: (id) => Expo.cancelScheduledNotificationAsync(id),

  async clear() {
    await Expo.cancelAllScheduledNotificationsAsync();
    await Expo.dismissAllNotificationsAsync();
  },

  pending: async () => (await Expo.getAllScheduledNotificationsAsync()).flatMap((request) => noticeOf(request) ?? []),

  onReceive(handler) {
    const subscription = Expo.addNotificationReceivedListener(({ request }) => {
      const notice = noticeOf(request);
      if (notice) handler(notice);
    });
    return () => subscription.remove();
  },

  onAnswer(handler) {
    // The answer that launched the app can arrive both ways.
    const seen = new Set<string>();
    function take({ notification: { request, date }, actionIdentifier }: Expo.NotificationResponse): void {
      const notice = noticeOf(request);
      const key = `${request.identifier} ${date} ${actionIdentifier}`;
      if (!notice || seen.has(key)) return;
      seen.add(key);
      Expo.clearLastNotificationResponse();
      // Android leaves a notification up after one of its buttons.
      Expo.dismissNotificationAsync(request.identifier).catch(() => undefined);
      const button = KINDS[notice.subject.kind].buttons.find((action) => action === actionIdentifier);
      handler({ notice, action: button ?? 'open' });
    }
    const subscription = Expo.addNotificationResponseReceivedListener(take);
    const launching = Expo.getLastNotificationResponse();
    if (launching) take(launching);
    return () => subscription.remove();
  },

  permission: async () => permissionOf(await Expo.getPermissionsAsync()),

  async requestPermission() {
    await prepare();
    return permissionOf(await Expo.requestPermissionsAsync());
  },

  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_12
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings())
      : undefined,
};
