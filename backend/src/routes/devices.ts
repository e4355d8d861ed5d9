import { deviceCreateSchema, deviceQuerySchema, deviceUpdateSchema } from '@stayfob/contracts';
import type { Guards } from '../middleware/guards';
import { getDevice, listDevices } from '../services/deviceQueryService';
import { createDevice, deleteDevice, updateDevice } from '../services/deviceService';
import { createCrudRoutes } from './crudRoutes';
import type { Route } from './Route';

export function createDeviceRoutes(guards: Guards): Route[] {
  return createCrudRoutes(guards, {
    path: '/devices',
    createSchema: deviceCreateSchema,
    updateSchema: deviceUpdateSchema,
    listRecords: (call) => listDevices(call.createReadScope(), call.parseQuery(deviceQuerySchema)),
    getRecord: getDevice,
    createRecord: createDevice,
    updateRecord: updateDevice,
    deleteRecord: deleteDevice,
  });
}
