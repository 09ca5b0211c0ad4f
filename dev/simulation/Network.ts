import {setImmediate as waitForNextTask} from 'node:timers/promises';

import type {
  FakeRequest,
  FakeResponse,
  RequestHandler,
} from '../adapters/fakeHttpTransport';
import type {Random} from '../demoShop/random';
import {pickWeighted} from './random';
import type {Tally} from './Tally';

export const FAULT_WEIGHTS = {
  none: 40,
  lostRequest: 1,
  lostResponse: 3,
  duplicateRequest: 2,
  delayedRequest: 2,
  serverError: 1,
  rateLimit: 1,
  captivePortal: 1,
};

type Fault = keyof typeof FAULT_WEIGHTS;

interface Exchange {
  request: FakeRequest;
  /** `null` is a network error. */
  respond(response: FakeResponse | null): void;
}

const createError = (status: number, code: string) => ({
  status,
  body: JSON.stringify({statusCode: status, code, message: 'Simulated'}),
});

/** Holds each request until the simulation delivers it, with or without a fault. */
export class Network {
  hasFaults = true;
  /** The real server's 5xx responses since this was last emptied. */
  serverErrors: string[] = [];
  private exchanges: Exchange[] = [];
  /** Requests for which no phone waits any more. They can arrive at any time. */
  private strayRequests: FakeRequest[] = [];

  constructor(
    private readonly sendToServer: RequestHandler,
    private readonly random: Random,
    private readonly tally: Tally,
  ) {}

  readonly handleRequest: RequestHandler = request =>
    new Promise((resolve, reject) =>
      this.exchanges.push({
        request,
        respond: response =>
          response ? resolve(response) : reject(new Error('Connection lost')),
      }),
    );

  deliverOne() {
    const index = this.random.getInteger(0, this.exchanges.length - 1);
    return this.deliver(this.exchanges.splice(index, 1));
  }

  /** The requests run concurrently, so their transactions overlap in PostgreSQL. */
  deliverAll() {
    return this.deliver(this.exchanges.splice(0));
  }

  async deliverStrayRequests() {
    const requests = this.strayRequests.splice(0);
    await Promise.all(requests.map(request => this.send(request)));
  }

  /** Delivers until no phone has anything more to send. */
  async flush() {
    await waitForNextTask();
    while (this.exchanges.length > 0) {
      await this.deliverAll();
    }
  }

  private async deliver(exchanges: Exchange[]) {
    const responses = await Promise.all(
      exchanges.map(({request}) =>
        this.transmit(
          request,
          this.hasFaults ? pickWeighted(this.random, FAULT_WEIGHTS) : 'none',
        ),
      ),
    );
    // The phones continue in a fixed sequence, whichever response came first.
    exchanges.forEach(({respond}, index) => respond(responses[index] ?? null));
    await waitForNextTask();
  }

  private async transmit(request: FakeRequest, fault: Fault) {
    this.tally.add(fault);
    switch (fault) {
      case 'none':
        return this.send(request);
      case 'lostRequest':
        return null;
      case 'lostResponse':
        await this.send(request);
        return null;
      case 'duplicateRequest':
        this.strayRequests.push(request);
        return this.send(request);
      case 'delayedRequest':
        this.strayRequests.push(request);
        return null;
      case 'serverError':
        return createError(503, 'service_unavailable');
      case 'rateLimit':
        return createError(429, 'rate_limited');
      case 'captivePortal':
        return {status: 200, body: '<html>Sign in to continue</html>'};
    }
  }

  private async send(request: FakeRequest) {
    const response = await this.sendToServer(request).catch(() => null);
    if (response?.status === 401) {
      this.tally.add('expiredToken');
    }
    if (response !== null && response.status >= 500) {
      this.serverErrors.push(`${request.method} ${request.url}`);
    }
    return response;
  }
}
