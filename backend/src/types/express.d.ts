import type { CommandSnapshot } from '../services/commandSnapshot';
import type { Caller } from '../services/sessionService';

declare global {
  namespace Express {
    /** Set by the route's guard. */
    interface Locals {
      sessionId: string;
      caller: Caller;
      commandSnapshot: CommandSnapshot;
    }
  }
}
