import { z } from 'zod';
import { InvalidInput } from '@/core/errors';
import { MAX_IMPORT_BYTES } from '@/core/health/csv';
import { timeZone } from '@/core/models/fields';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { importReadings } from './import';

export function healthRoutes(api: Api, services: Services): void {
  api.post(
    '/import/health',
    {
      bodyLimit: MAX_IMPORT_BYTES,
      schema: { consumes: ['application/octet-stream'], querystring: z.object({ timeZone: timeZone.default('UTC') }) },
    },
    async ({ body, query, user }) => {
      if (!Buffer.isBuffer(body)) throw new InvalidInput({ file: 'Send the file as application/octet-stream.' });
      return importReadings(body, { user, timeZone: query.timeZone, now: services.now() });
    },
  );
}
