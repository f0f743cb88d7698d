import { memoryNotifier } from './notifier-memory';
import type { Notifier } from './notifier-type';

function load(): Notifier {
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import throws without the native module
    return (require('./notifier-expo') as typeof import('./notifier-expo')).expoNotifier;
  } catch {
    // Reminders then show inside the app, and Home says that notifications are off.
    return { ...memoryNotifier(), permission: async () => 'denied', requestPermission: async () => 'denied' };
  }
}

export const notifier: Notifier = load();
