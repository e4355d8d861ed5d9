import { roomTypeCreateSchema, roomTypeUpdateSchema } from '@stayfob/contracts';
import type { Guards } from '../middleware/guards';
import {
  createRoomType,
  deleteRoomType,
  getRoomType,
  listRoomTypes,
  updateRoomType,
} from '../services/roomTypeService';
import { createCrudRoutes } from './crudRoutes';
import type { Route } from './Route';

export function createRoomTypeRoutes(guards: Guards): Route[] {
  return createCrudRoutes(guards, {
    path: '/room-types',
    createSchema: roomTypeCreateSchema,
    updateSchema: roomTypeUpdateSchema,
    listRecords: (call) => listRoomTypes(call.createReadScope()),
    getRecord: getRoomType,
    createRecord: createRoomType,
    updateRecord: updateRoomType,
    deleteRecord: deleteRoomType,
  });
}
