import { areaCreateSchema, areaUpdateSchema } from '@stayfob/contracts';
import type { Guards } from '../middleware/guards';
import { createArea, deleteArea, getArea, listAreas, updateArea } from '../services/areaService';
import { createCrudRoutes } from './crudRoutes';
import type { Route } from './Route';

export function createAreaRoutes(guards: Guards): Route[] {
  return createCrudRoutes(guards, {
    path: '/areas',
    createSchema: areaCreateSchema,
    updateSchema: areaUpdateSchema,
    listRecords: (call) => listAreas(call.createReadScope()),
    getRecord: getArea,
    createRecord: createArea,
    updateRecord: updateArea,
    deleteRecord: deleteArea,
  });
}
