import { idSchema } from '@stayfob/contracts';
import type { Locals, Request, RequestHandler } from 'express';
import type { z } from 'zod';
import type { ServiceContext } from '../services/context';
import {
  createReadScope,
  runHotelTransaction,
  type ReadScope,
  type WriteScope,
} from '../services/hotelScope';
import type { Caller } from '../services/sessionService';
import { ApiError } from '../utils/ApiError';
import { parseInput } from '../utils/parseInput';

export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  guard: RequestHandler[];
  /** The status of a success; 200 by default. */
  status?: 201 | 202 | 204;
  /** Returns the response body. */
  handle(call: RouteCall): Promise<unknown>;
}

/** One request, as a route's handler sees it. */
export class RouteCall {
  constructor(
    private readonly context: ServiceContext,
    readonly request: Request,
    readonly locals: Locals,
  ) {}

  get caller(): Caller {
    return this.locals.caller;
  }

  /** A path parameter that is not a UUID identifies no record. */
  parseId(name = 'id'): string {
    const { data } = idSchema.safeParse(this.request.params[name]);
    if (!data) throw new ApiError('not_found', `the path parameter ${name} is not a UUID`);
    return data;
  }

  parseBody<Body>(schema: z.ZodType<Body>): Body {
    return parseInput(schema, this.request.body);
  }

  parseQuery<Query>(schema: z.ZodType<Query>): Query {
    return parseInput(schema, this.request.query);
  }

  /** Restricts a read to the staff caller's hotel. */
  createReadScope(): ReadScope {
    return createReadScope(this.context, this.getHotelId());
  }

  /** Restricts a write to the staff caller's hotel. */
  runHotelTransaction<Result>(operation: (scope: WriteScope) => Promise<Result>): Promise<Result> {
    return runHotelTransaction(this.context, this.getHotelId(), operation);
  }

  private getHotelId(): string {
    if (!this.caller.hotel_id) throw new Error('a hotel scope requires the staff guard');
    return this.caller.hotel_id;
  }
}
