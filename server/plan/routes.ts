import { z } from 'zod';
import { InvalidInput } from '@/core/errors';
import { instant, plainDate, timeZone } from '@/core/models/fields';
import { MAX_CALENDAR_BYTES } from '@/core/plan/calendar-file';
import { instantOf } from '@/core/plan/occurrence';
import { DAY_MS } from '@/core/time';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { importCalendar } from './import-calendar';
import { occurrencesFor } from './occurrences';

const LONGEST_RANGE_MS = 11 * 366 * DAY_MS;

const tags = ['events'];
const zoneQuery = z.object({ timeZone: timeZone.default('UTC') });
const bound = z.union([instant, plainDate], 'Enter a date, or a date and time with its offset.');

export function planRoutes(api: Api, services: Services): void {
  api.get(
    '/events/occurrences',
    { schema: { tags, querystring: zoneQuery.extend({ from: bound, to: bound }) } },
    async ({ user, query }) => {
      const [from, to] = [instantOf(query.from, query.timeZone), instantOf(query.to, query.timeZone)];
      if (to <= from) throw new InvalidInput({ to: 'The end must be after the start.' });
      if (to - from > LONGEST_RANGE_MS) throw new InvalidInput({ to: 'Ask for about ten years at most.' });
      const found = await occurrencesFor(services, user.id, from, to, query.timeZone);
      return {
        items: found.map(({ eventId, title, allDay, start, end, reminderMin }) => ({ eventId, title, allDay, start, end, reminderMin })),
      };
    },
  );

  api.post('/import/calendar', { bodyLimit: MAX_CALENDAR_BYTES, schema: { tags, querystring: zoneQuery } }, async ({ body, query }) => {
    if (!Buffer.isBuffer(body)) throw new InvalidInput({ file: 'Send the file as application/octet-stream.' });
    return importCalendar(body, query.timeZone, services.now());
  });
}
