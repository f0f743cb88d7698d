import { z } from 'zod';
import { SOCKET_UNAUTHORIZED } from '@/core/sync/protocol';
import type { Api } from '../http/api';
import type { Services } from '../services';

const HELLO_TIMEOUT_MS = 10_000;
// Often enough for proxies that drop a quiet connection after a minute.
const PING_EVERY_MS = 25_000;
const TRY_AGAIN_LATER = 1013;

const hello = z.object({ token: z.string() });

/** The token comes in the first frame, because addresses end up in proxy logs. */
export function hintSocket(api: Api, { accounts, hints }: Services): void {
  api.get('/sync/hints', { websocket: true, schema: { hide: true } }, (socket) => {
    const deadline = setTimeout(() => socket.close(TRY_AGAIN_LATER), HELLO_TIMEOUT_MS);
    let answered = true;
    const heartbeat = setInterval(() => {
      if (!answered) return socket.terminate();
      answered = false;
      socket.ping();
    }, PING_EVERY_MS);
    socket.on('pong', () => (answered = true));
    socket.once('close', () => {
      clearTimeout(deadline);
      clearInterval(heartbeat);
    });

    const giveUp = (): void => socket.close(TRY_AGAIN_LATER);

    async function signedInUserId(token: string): Promise<string | undefined> {
      const user = await accounts.userFor(token);
      if (!user) socket.close(SOCKET_UNAUTHORIZED);
      return user?.id;
    }

    async function listen(frame: string): Promise<void> {
      const { token } = hello.parse(JSON.parse(frame));
      const userId = await signedInUserId(token);
      if (!userId || socket.readyState !== socket.OPEN) return;
      clearTimeout(deadline);
      const unsubscribe = hints.subscribe(userId, (hint) => {
        if (hint === 'sessions') signedInUserId(token).catch(giveUp);
        else socket.send(hint);
      });
      socket.once('close', unsubscribe);
      socket.send('ready');
    }

    socket.once('message', (frame) => listen(frame.toString()).catch(giveUp));
  });
}
