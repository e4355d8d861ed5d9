import { roomCreateSchema, roomQuerySchema, roomUpdateSchema } from '@stayfob/contracts';
import type { Guards } from '../middleware/guards';
import { createRoom, deleteRoom, getRoom, listRooms, updateRoom } from '../services/roomService';
import { createCrudRoutes } from './crudRoutes';
import type { Route } from './Route';

export function createRoomRoutes(guards: Guards): Route[] {
  return createCrudRoutes(guards, {
    path: '/rooms',
    createSchema: roomCreateSchema,
    updateSchema: roomUpdateSchema,
    listRecords: (call) => listRooms(call.createReadScope(), call.parseQuery(roomQuerySchema)),
    getRecord: getRoom,
    createRecord: createRoom,
    updateRecord: updateRoom,
    deleteRecord: deleteRoom,
  });
}
