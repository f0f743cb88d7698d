import { z } from 'zod';
import { latitude, longitude } from '@/core/models/fields';
import { stockSymbol } from '@/core/tools/models';
import { quoteSchema } from '@/core/tools/quote';
import { forecastSchema } from '@/core/tools/weather';
import type { Api } from '../http/api';
import type { Services } from '../services';

const decimal = z.string().trim().min(1).transform(Number);
const place = z.object({ lat: decimal.pipe(latitude), lon: decimal.pipe(longitude) });

export function toolRoutes(api: Api, { weather, quotes }: Services): void {
  api.get('/weather', { schema: { querystring: place, response: { 200: forecastSchema } } }, ({ query }) =>
    weather(query),
  );
  api.get(
    '/quote',
    { schema: { querystring: z.object({ symbol: stockSymbol }), response: { 200: quoteSchema } } },
    ({ query }) => quotes(query.symbol),
  );
}
