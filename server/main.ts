#!/usr/bin/env node
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { config as loadDotEnv } from 'dotenv';
import { createMailer } from './account/mailer';
import { loadSecret } from './account/secret';
import { addRoutes, createApi } from './app';
import { openSqlite } from './db/database';
import { WEB_ROOT } from './paths';
import { createServices } from './services';
import { readSettings } from './settings';
import { createQuoteSource } from './tools/quote-source';
import { createWeatherSource } from './tools/weather-source';
import { answer } from './voice/assistant';
import { Transcriber } from './voice/speech/transcriber';

const SHUTDOWN_GRACE_MS = 10_000;

async function serve(): Promise<void> {
  loadDotEnv({ quiet: true });
  const settings = readSettings(process.env);
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const db = await openSqlite(join(settings.DATA_DIR, 'office.sqlite'));
  const transcriber = new Transcriber(settings.SPEECH_MODEL);
  const services = createServices({
    settings,
    db,
    secret: loadSecret(settings.DATA_DIR),
    sendCode: createMailer(settings),
    transcriber,
    assistant: answer,
    weather: createWeatherSource(settings),
    quotes: createQuoteSource(settings),
    now: Date.now,
  });
  const api = createApi(services);
  await addRoutes(api, services, WEB_ROOT);
  const address = await api.listen({ port: settings.PORT, host: settings.HOST });
  console.log(`Smart Office is running. Open ${address}/app/`);
  transcriber.prepare().catch((error: Error) => console.error(`${error.message} Typing still works.`));

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      setTimeout(() => api.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
      await api.close();
      await db.destroy();
      process.exit(0);
    });
  }
}

serve().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code === 'EADDRINUSE' ? 'That port is in use. Set PORT to another.' : error.message);
  process.exit(1);
});
