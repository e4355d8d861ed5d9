import type { Clock } from '../../backend/src/utils/clock';

/** A clock that moves only when it is set. */
export class FakeClock implements Clock {
  private instant = new Date(0);

  now() {
    return new Date(this.instant);
  }

  setTime(instant: Date) {
    this.instant = instant;
  }
}
