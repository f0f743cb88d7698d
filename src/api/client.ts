import { create, isAxiosError, type AxiosInstance } from 'axios';
import type { ErrorBody, FieldErrors } from '@/core/errors';

const TIMEOUT_MS = 10_000;

/** Request options for sending a file's bytes, which may take longer than the usual 10 s. */
export function upload(type = 'application/octet-stream'): { timeout: number; headers: Record<string, string> } {
  return { timeout: 120_000, headers: { 'Content-Type': type } };
}

/** Holds nothing of the request, so it is safe in a crash report. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields?: FieldErrors;

  /** `status` is 0 when no answer came. */
  constructor(
    readonly status: number,
    { code, message, fields }: ErrorBody,
  ) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export function isOffline(error: unknown): boolean {
  return error instanceof ApiError && error.status === 0;
}

export interface FailedCall {
  method: string;
  path: string;
  error: ApiError;
}

interface ClientOptions {
  token?: string;
  onAnswer?(): void;
  onFailure?(call: FailedCall): void;
}

export function createClient(baseURL: string, { token, onAnswer, onFailure }: ClientOptions = {}): AxiosInstance {
  const client = create({ baseURL, timeout: TIMEOUT_MS, headers: token ? { Authorization: `Bearer ${token}` } : {} });
  client.interceptors.response.use(
    (response) => {
      onAnswer?.();
      return response;
    },
    (cause: unknown) => {
      if (!isAxiosError<{ error?: ErrorBody } | null>(cause)) throw cause;
      const { response, config } = cause;
      // An answer in another shape is from a proxy or a captive portal, not from our server.
      const body = response?.data?.error;
      const error = body?.code
        ? new ApiError(response?.status ?? 0, body)
        : new ApiError(0, { code: 'offline', message: 'No connection' });
      if (error.status) onAnswer?.();
      onFailure?.({ method: config?.method?.toUpperCase() ?? '', path: config?.url ?? '', error });
      throw error;
    },
  );
  return client;
}
