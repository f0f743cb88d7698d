import type { FailedCall } from '../api/client';

export function startCrashReports(): void {}

export function reportCrash(error: unknown): void {
  if (__DEV__) console.error(error);
}

export function noteFailedCall(_call: FailedCall): void {}
