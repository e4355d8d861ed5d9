import { profileUpdateSchema } from '@stayfob/contracts';
import type { Guards } from '../middleware/guards';
import type { ServiceContext } from '../services/context';
import { deleteAccount, getProfile, updateProfile } from '../services/userService';
import type { Route } from './Route';

export function createProfileRoutes(guards: Guards, context: ServiceContext): Route[] {
  return [
    {
      method: 'get',
      path: '/me',
      guard: guards.user,
      handle: (call) => getProfile(context.database.pool, call.caller),
    },
    {
      method: 'patch',
      path: '/me',
      guard: guards.user,
      handle: (call) => updateProfile(context, call.caller, call.parseBody(profileUpdateSchema)),
    },
    {
      method: 'delete',
      path: '/me',
      guard: guards.guest,
      status: 204,
      handle: (call) => deleteAccount(context, call.caller),
    },
  ];
}
