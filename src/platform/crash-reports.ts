import { addBreadcrumb, captureException, init, type ErrorEvent } from '@sentry/react-native';
import type { FailedCall } from '../api/client';

const FAILED_CALL = 'failed-call';

/** Built from a list of safe parts. An error's message is not one: it can quote whatever the user entered. */
function withoutContent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, platform, level, release, environment, exception, breadcrumbs } = event;
  const values = exception?.values?.map(({ type, stacktrace }) => ({
    type,
    stacktrace: {
      frames: stacktrace?.frames
        ?.filter(({ lineno, filename }) => lineno && /\.(js|tsx?|bundle|jsbundle)(\?|$)/.test(filename ?? ''))
        .map(({ filename, function: name, lineno, colno }) => ({
          filename: filename?.split('/').pop(),
          function: name,
          lineno,
          colno,
        })),
    },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    exception: { values },
    breadcrumbs,
  };
}

export function startCrashReports(dsn: string | undefined = process.env.EXPO_PUBLIC_SENTRY_DSN): void {
  if (!dsn) return;
  init({
    dsn,
    // The native reporters bypass `beforeSend`, and keep events on disk while offline.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeBreadcrumb: (crumb) => (crumb.category === FAILED_CALL ? crumb : null),
    beforeSend: withoutContent,
  });
}

export function reportCrash(error: unknown): void {
  if (__DEV__) console.error(error);
  captureException(error);
}

/** Only the resource's name is kept: the rest of an address can hold ids and coordinates. */
export function noteFailedCall({ method, path, error }: FailedCall): void {
  addBreadcrumb({
    category: FAILED_CALL,
    message: `${method} ${/^\/[a-z-]*/.exec(path)?.[0]} ${error.status} ${error.code}`,
  });
}
