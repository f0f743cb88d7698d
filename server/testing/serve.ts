import { startStandIn, switchesAtRest, type Switches } from './stand-in';

// The stand-in as a process of its own, with its switches on routes, for the browser tests.
const standIn = await startStandIn({}, (api, { switches, codes }) => {
  api.put<{ Body: Partial<Switches> }>('/stand-in/switches', async ({ body }) =>
    Object.assign(switches, switchesAtRest(), body),
  );
  api.get<{ Querystring: { email: string } }>('/stand-in/code', async ({ query }) => codes.get(query.email) ?? '');
});
process.send?.(standIn.url);
process.on('disconnect', () => process.exit(0));
