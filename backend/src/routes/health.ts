import type { Guards } from '../middleware/guards';
import type { ServiceContext } from '../services/context';
import type { Route } from './Route';

export function createHealthRoutes(_guards: Guards, context: ServiceContext): Route[] {
  return [
    {
      method: 'get',
      path: '/health',
      guard: [],
      async handle() {
        await context.database.pool.execute('select 1');
        return { status: 'ok' };
      },
    },
  ];
}
