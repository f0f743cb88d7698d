import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Api } from './api';
import { notFound, Refusal } from './errors';

const HASHED_FILE = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the built web app under `/app/`, with every screen's address leading to its one page. */
export async function serveWebApp(api: Api, root: string): Promise<void> {
  await api.register(fastifyStatic, { root, serve: false, preCompressed: true, cacheControl: false });
  const options = { schema: { hide: true } };
  for (const url of ['/', '/app']) api.get(url, options, (_request, reply) => reply.redirect('/app/'));

  api.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
    const path = request.params['*'];
    if (HASHED_FILE.test(path)) return reply.header('cache-control', 'max-age=31536000, immutable').sendFile(path);
    const wantsPage = request.headers.accept?.includes('text/html') || !extname(path);
    if (!wantsPage && !existsSync(join(root, path))) throw notFound();
    if (!existsSync(join(root, 'index.html'))) {
      throw new Refusal(503, 'not_built', 'The web app is not built. Run npm start.');
    }
    // A page in another site's frame could be tricked into moving a desk.
    void reply.headers({ 'cache-control': 'no-cache', 'content-security-policy': "frame-ancestors 'none'" });
    return reply.sendFile(wantsPage ? 'index.html' : path);
  });
}
