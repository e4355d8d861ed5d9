import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { ServerConfig } from '../config/environment';
import { createErrorHandler, rejectUnknownRoute } from '../middleware/errorHandler';
import { createGuards } from '../middleware/guards';
import { createRequestLog } from '../middleware/requestLog';
import type { RequestTracker } from '../middleware/RequestTracker';
import type { ServiceContext } from '../services/context';
import { createAccessRoutes } from './access';
import { createAreaRoutes } from './areas';
import { createAuthRoutes } from './auth';
import { createCommandRoutes } from './commands';
import { createDeviceRoutes } from './devices';
import { createGuestStayRoutes } from './guestStay';
import { createHealthRoutes } from './health';
import { createHotelRoutes } from './hotel';
import { createProfileRoutes } from './profile';
import { createRoomRoutes } from './rooms';
import { createRoomTypeRoutes } from './roomTypes';
import { RouteCall } from './Route';
import { createStayRoutes } from './stays';

/** Express matches routes in order, so commands come first. */
const ROUTE_FACTORIES = [
  createCommandRoutes,
  createGuestStayRoutes,
  createHealthRoutes,
  createAuthRoutes,
  createProfileRoutes,
  createAccessRoutes,
  createHotelRoutes,
  createRoomTypeRoutes,
  createRoomRoutes,
  createDeviceRoutes,
  createAreaRoutes,
  createStayRoutes,
];

export function createHttpApp(
  config: ServerConfig,
  context: ServiceContext,
  requestTracker: RequestTracker,
): Express {
  const app = express()
    .set('trust proxy', config.TRUST_PROXY)
    .disable('etag')
    .disable('x-powered-by');
  if (context.logger.isLevelEnabled('debug')) app.use(createRequestLog(context.logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
      },
    }),
  );
  if (config.CORS_ORIGINS.length > 0) {
    app.use(cors({ origin: config.CORS_ORIGINS, exposedHeaders: 'Retry-After', maxAge: 7200 }));
  }
  app.use(requestTracker.trackRequest);

  const guards = createGuards(context);
  for (const route of ROUTE_FACTORIES.flatMap((createRoutes) => createRoutes(guards, context))) {
    app[route.method](route.path, ...route.guard, async (request, response) => {
      const body = await route.handle(new RouteCall(context, request, response.locals));
      response
        .status(route.status ?? 200)
        .set('Cache-Control', 'no-store')
        .json(body);
    });
  }
  return app.use(rejectUnknownRoute).use(createErrorHandler(context.logger));
}
