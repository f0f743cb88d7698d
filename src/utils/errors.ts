import { InvalidInput, type FieldErrors } from '@/core/errors';
import { ApiError, isOffline } from '../api/client';
import { RecordGone } from '../db/records';
import { t } from '../i18n';

/** A failure whose message is written for the user. */
export class Problem extends Error {}

export function isExpected(error: unknown): error is Error {
  return [Problem, InvalidInput, ApiError, RecordGone].some((kind) => error instanceof kind);
}

export function describeError(error: unknown): string {
  if (isOffline(error)) return t('common.noConnection');
  if (error instanceof RecordGone) return t('common.gone');
  return isExpected(error) ? error.message : t('common.failed');
}

export function fieldErrorsOf(error: unknown): FieldErrors | undefined {
  return error instanceof InvalidInput || error instanceof ApiError ? error.fields : undefined;
}
