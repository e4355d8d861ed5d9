import type { z } from 'zod';
import type { Guards } from '../middleware/guards';
import type { ReadScope, WriteScope } from '../services/hotelScope';
import type { Route, RouteCall } from './Route';

interface StaffResource<Create, Update> {
  path: string;
  createSchema: z.ZodType<Create>;
  updateSchema: z.ZodType<Update>;
  listRecords(call: RouteCall): Promise<unknown[]>;
  getRecord(scope: ReadScope, id: string): Promise<unknown>;
  createRecord(scope: WriteScope, values: Create): Promise<unknown>;
  updateRecord(scope: WriteScope, id: string, update: Update): Promise<unknown>;
  deleteRecord(scope: WriteScope, id: string): Promise<void>;
}

/** The five routes of a resource that only staff manage. */
export function createCrudRoutes<Create, Update>(
  { staff: guard }: Guards,
  resource: StaffResource<Create, Update>,
): Route[] {
  const recordPath = `${resource.path}/:id`;
  return [
    {
      method: 'get',
      path: resource.path,
      guard,
      handle: async (call) => ({ items: await resource.listRecords(call) }),
    },
    {
      method: 'post',
      path: resource.path,
      guard,
      status: 201,
      handle(call) {
        const values = call.parseBody(resource.createSchema);
        return call.runHotelTransaction((scope) => resource.createRecord(scope, values));
      },
    },
    {
      method: 'get',
      path: recordPath,
      guard,
      handle: (call) => resource.getRecord(call.createReadScope(), call.parseId()),
    },
    {
      method: 'patch',
      path: recordPath,
      guard,
      handle(call) {
        const id = call.parseId();
        const update = call.parseBody(resource.updateSchema);
        return call.runHotelTransaction((scope) => resource.updateRecord(scope, id, update));
      },
    },
    {
      method: 'delete',
      path: recordPath,
      guard,
      status: 204,
      handle: (call) =>
        call.runHotelTransaction((scope) => resource.deleteRecord(scope, call.parseId())),
    },
  ];
}
