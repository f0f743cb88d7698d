import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { fieldErrors, InvalidInput, type ErrorBody } from '@/core/errors';

type Status = 400 | 401 | 403 | 404 | 413 | 422 | 429 | 503;

/** A refusal whose message is written for the user. */
export class Refusal extends Error {
  constructor(
    readonly status: Status,
    readonly code: string,
    message: string,
    readonly extra: Pick<ErrorBody, 'fields' | 'serverTime'> = {},
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, ...this.extra };
  }
}

export const notFound = (): Refusal => new Refusal(404, 'not_found', 'There is nothing here.');
export const signedOut = (): Refusal => new Refusal(401, 'unauthorized', 'Sign in to continue.');

/** Undefined for a fault of ours, as opposed to one in the request. */
export function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof InvalidInput) return new Refusal(422, 'invalid', error.message, { fields: error.fields });
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map(({ instancePath, message = '' }) => ({
      path: instancePath.split('/').filter(Boolean),
      message,
    }));
    return asRefusal(new InvalidInput(fieldErrors(issues)));
  }
  const { statusCode = 500, message } = error as FastifyError;
  if (statusCode === 413) return new Refusal(413, 'too_large', 'This is larger than the server accepts.');
  if (statusCode === 404) return notFound();
  return statusCode < 500 ? new Refusal(400, 'bad_request', message) : undefined;
}

/** A message can quote a record or a token, so only the error's kind and its stack frames are logged. */
export function logFault(where: string, error: unknown): void {
  const { name, code = '', stack = '' } = error as Partial<FastifyError>;
  const frames = stack.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  console.error([`${where} failed: ${name} ${code}`, ...frames].join('\n'));
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  let refusal = asRefusal(error);
  if (!refusal) {
    logFault(`${request.method} ${request.routeOptions.url}`, error);
    refusal = new Refusal(503, 'unavailable', 'The server could not do this just now. Try again shortly.');
  }
  void reply.status(refusal.status).send({ error: refusal.body });
}
