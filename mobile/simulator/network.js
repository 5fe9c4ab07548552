import { SECOND } from '@family/common/time';
import NodeWebSocket from 'ws';

/** One way, between a phone and the server. */
export const LATENCY_MS = 100;
// This is how long Fastify keeps an idle HTTP connection.
const KEEP_ALIVE_MS = 72 * SECOND;

/** After a reply, a connection that was kept alive turns the radio on again when it is closed. */
export function noteHttpReply(phone, process, { isKeptAlive }) {
  clearTimeout(process.keepAliveTimer);
  const close = () => process.isAlive && phone.network === 'up' && phone.meter.useRadio();
  if (isKeptAlive) process.keepAliveTimer = setTimeout(close, KEEP_ALIVE_MS);
}

/** React Native's XMLHttpRequest and WebSocket for one process, over the phone's own network. */
export function networkGlobals(phone, process, wire) {
  // Runs `arrive` at the other end, unless the network has lost the packet.
  const transmit = (arrive) => {
    if (phone.network === 'offline') return;
    phone.meter.useRadio();
    if (phone.network === 'up') setTimeout(arrive, LATENCY_MS);
  };

  class XMLHttpRequest {
    #request = { headers: {} };
    #timer;
    onloadend = null;

    open(method, url) {
      Object.assign(this.#request, { method, url });
    }

    setRequestHeader(name, value) {
      this.#request.headers[name] = value;
    }

    getAllResponseHeaders() {
      return 'content-type: application/json';
    }

    send(body) {
      if (!process.isAlive) return;
      process.connections.add(this);
      const isOffline = phone.network === 'offline';
      this.#timer = setTimeout(() => this.drop(), isOffline ? LATENCY_MS : this.timeout);
      if (!isOffline) phone.meter.uploads += 1;
      transmit(async () => {
        const reply = await wire.request(this.#request.url, { ...this.#request, body });
        if (phone.repliesToLose > 0) phone.repliesToLose -= 1;
        else transmit(() => this.#finish(reply));
      });
    }

    drop() {
      this.#finish(null);
    }

    #finish(reply) {
      clearTimeout(this.#timer);
      if (!process.connections.delete(this)) return;
      if (reply) noteHttpReply(phone, process, reply);
      process.deliver(() => {
        Object.assign(this, { status: reply?.status ?? 0, responseText: reply?.text ?? '' });
        if (!reply) this.onerror({});
        this.onloadend();
      });
    }
  }

  class WebSocket {
    #socket = null;
    #usedAt = Date.now();
    #isForgotten = false;

    constructor(url) {
      if (!process.isAlive) return;
      process.connections.add(this);
      if (phone.network === 'offline') setTimeout(() => this.drop(), LATENCY_MS);
      transmit(() => process.connections.has(this) && this.#connect(url));
    }

    send(text) {
      if (process.connections.has(this)) this.#toServer(() => this.#socket.send(text));
    }

    close() {
      if (process.connections.delete(this)) this.#toServer(() => this.#socket?.terminate());
    }

    /** The OS closes it. An offline phone cannot say so, and the server learns only by timeout. */
    drop() {
      if (!process.connections.has(this)) return;
      this.close();
      process.deliver(() => this.onclose?.({}));
    }

    // Once the network has forgotten an idle connection, its packets vanish in both directions.
    #passesNetwork() {
      this.#isForgotten ||= Date.now() - this.#usedAt >= phone.idleTimeoutMs;
      this.#usedAt = Date.now();
      return !this.#isForgotten;
    }

    #toServer(arrive) {
      transmit(this.#passesNetwork() ? arrive : () => {});
    }

    #connect(url) {
      const receive = (handle) => (data) => {
        if (process.connections.has(this) && this.#passesNetwork()) transmit(() => handle(data));
      };
      const inApp = (handle) =>
        receive((data) => process.connections.has(this) && process.deliver(() => handle(data)));
      this.#socket = new NodeWebSocket(url, { agent: wire })
        .on(
          'open',
          inApp(() => this.onopen?.()),
        )
        .on(
          'message',
          inApp((data) => this.onmessage?.({ data: String(data) })),
        )
        .on(
          'error',
          receive(() => this.drop()),
        )
        .on(
          'close',
          receive(() => this.drop()),
        );
    }
  }

  return { XMLHttpRequest, WebSocket };
}
