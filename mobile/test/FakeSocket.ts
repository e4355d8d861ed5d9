type Listener = (...args: any[]) => void;

/** Replaces the socket of socket.io-client. The test plays the server's side. */
export class FakeSocket {
  /** The socket that the app created last. */
  static latest: FakeSocket;
  /** Whether a connection attempt succeeds. */
  static isServerReachable = true;

  connected = false;
  active = false;
  attemptCount = 0;
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor() {
    FakeSocket.latest = this;
  }

  on(eventName: string, listener: Listener) {
    this.listeners.set(eventName, (this.listeners.get(eventName) ?? new Set()).add(listener));
    return this;
  }

  off(eventName: string, listener: Listener) {
    this.listeners.get(eventName)?.delete(listener);
    return this;
  }

  connect() {
    this.active = true;
    this.attemptCount++;
    void Promise.resolve().then(() => {
      if (!this.active || this.connected || !FakeSocket.isServerReachable) return;
      this.connected = true;
      this.deliverEvent('connect');
    });
    return this;
  }

  disconnect(reason = 'io client disconnect') {
    const wasConnected = this.connected;
    this.connected = false;
    this.active = reason === 'transport close';
    if (wasConnected) this.deliverEvent('disconnect', reason);
    return this;
  }

  refuseConnection(reason: string) {
    this.active = false;
    this.deliverEvent('connect_error', new Error(reason));
  }

  deliverEvent(eventName: string, payload?: unknown) {
    [...(this.listeners.get(eventName) ?? [])].forEach((listener) => listener(payload));
  }
}
