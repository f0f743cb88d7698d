import fastifyRateLimit from '@fastify/rate-limit';
import fastifySwagger from '@fastify/swagger';
import fastifyWebsocket from '@fastify/websocket';
import fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { version } from '@/package.json';
import { signInRoutes } from './account/routes';
import type { Api } from './http/api';
import { notFound, Refusal, sendError, signedOut } from './http/errors';
import { serveWebApp } from './http/web-app';
import { MEMBER_ROUTES } from './member-routes';
import type { Services } from './services';
import { hintSocket } from './sync/socket';

const BODY_LIMIT_BYTES = 2 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

export function createApi({ settings }: Services): Api {
  const api = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: settings.TRUST_PROXY,
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler((request, reply) => sendError(notFound(), request, reply));
  api.addContentTypeParser(
    ['application/octet-stream', 'audio/wav', 'audio/x-wav', 'audio/wave'],
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  return api.withTypeProvider();
}

function requireMember(api: Api, { accounts, settings }: Services): void {
  api.decorateRequest('user');
  api.decorateRequest('token', '');
  api.addHook('onRequest', async (request, reply) => {
    request.token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const user = await accounts.userFor(request.token);
    if (!user) throw signedOut();
    request.user = user;
    void reply.header('cache-control', 'no-store');
  });
  const perUser = api.createRateLimit({ max: settings.REQUESTS_PER_MINUTE, keyGenerator: ({ user }) => user.id });
  api.addHook('onRequest', async (request, reply) => {
    const limit = await perUser(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    void reply.header('retry-after', limit.ttlInSeconds);
    throw tooManyRequests();
  });
}

function tooManyRequests(): Refusal {
  return new Refusal(429, 'rate_limited', 'Too many requests. Wait a little and try again.');
}

export async function addRoutes(api: Api, services: Services, webRoot: string): Promise<void> {
  await api.register(fastifyRateLimit, { global: false, timeWindow: 60_000, errorResponseBuilder: tooManyRequests });
  await api.register(fastifyWebsocket, { options: { maxPayload: 1024 } });
  await api.register(fastifySwagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Smart Office', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  });

  api.get('/healthz', { schema: { security: [] } }, async () => {
    await services.db.selectFrom('meta').select('name').limit(1).execute();
    return { ok: true };
  });
  api.get('/openapi.json', { schema: { security: [] } }, async () => api.swagger());
  await serveWebApp(api, webRoot);
  signInRoutes(api, services);
  hintSocket(api, services);

  await api.register(async (members: Api) => {
    requireMember(members, services);
    for (const routes of MEMBER_ROUTES) routes(members, services);
  });
}
