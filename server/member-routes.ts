import { accountRoutes } from './account/routes';
import type { Api } from './http/api';
import type { Services } from './services';
import { toolRoutes } from './tools/routes';
import { discoverRoutes } from './discover/routes';
import { messageRoutes } from './messages/routes';
import { healthRoutes } from './health/routes';
import { planRoutes } from './plan/routes';
import { resourceRoutes } from './sync/resource-routes';
import { syncRoutes } from './sync/routes';
import { voiceRoutes } from './voice/routes';

/** Everything that needs a token. */
export const MEMBER_ROUTES: ((api: Api, services: Services) => void)[] = [
  accountRoutes,
  resourceRoutes,
  syncRoutes,
  voiceRoutes,
  toolRoutes,
  discoverRoutes,
  messageRoutes,
  healthRoutes,
  planRoutes,
];
