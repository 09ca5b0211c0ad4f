import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';

import {systemClock} from '../../../src/adapters/clock/systemClock';
import {createEventStreamPushGateway} from '../../../src/adapters/pushGateway/eventStreamPushGateway';

let requests: FakeRequest[];

/** The part of XMLHttpRequest that react-native-sse uses. */
class FakeRequest {
  static LOADING = 3;
  static DONE = 4;
  url = '';
  headers: Record<string, string> = {};
  status = 0;
  readyState = 1;
  responseText = '';
  isAborted = false;
  onreadystatechange = () => {};
  onerror = () => {};

  open(_method: string, url: string) {
    this.url = url;
  }
  setRequestHeader(name: string, value: string) {
    this.headers[name] = value;
  }
  send() {
    requests.push(this);
  }
  abort() {
    this.isAborted = true;
  }
  receiveEvent(name: string) {
    this.responseText += `event: ${name}\ndata: {}\n\n`;
    Object.assign(this, {
      status: 200,
      readyState: FakeRequest.LOADING,
    }).onreadystatechange();
  }
  finish(status: number) {
    Object.assign(this, {
      status,
      readyState: FakeRequest.DONE,
    }).onreadystatechange();
  }
}

async function registerGateway() {
  const gateway = createEventStreamPushGateway(systemClock);
  const messages: string[] = [];
  gateway.onMessage(message => messages.push(message.type));
  gateway.register('access-token', 'https://kilau.test');
  await vi.advanceTimersByTimeAsync(0);
  return {gateway, messages, request: requests[0]};
}

beforeEach(() => {
  requests = [];
  vi.useFakeTimers();
  vi.stubGlobal('XMLHttpRequest', FakeRequest);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

describe('the event stream gateway', () => {
  it('requests the stream with the access token', async () => {
    const {request} = await registerGateway();

    expect(request).toMatchObject({
      url: 'https://kilau.test/sync/events',
      headers: {Authorization: 'Bearer access-token'},
    });
  });

  it('reports a change on connecting and for each event, but not for a heartbeat', async () => {
    const {messages, request} = await registerGateway();

    ['heartbeat', 'changed', 'heartbeat'].forEach(name =>
      request.receiveEvent(name),
    );

    expect(messages).toEqual(['changed', 'changed']);
  });

  it('reconnects when the server ends the stream', async () => {
    const {request} = await registerGateway();

    request.finish(200);
    await vi.advanceTimersByTimeAsync(2_000);

    expect(requests).toHaveLength(2);
  });

  it('reconnects after a network error', async () => {
    const {request} = await registerGateway();

    request.onerror();
    await vi.advanceTimersByTimeAsync(1_100);

    expect(requests).toHaveLength(2);
  });

  it('opens only one new stream after a server error', async () => {
    const {request} = await registerGateway();

    request.finish(503);
    await vi.advanceTimersByTimeAsync(10_000);

    expect(requests).toHaveLength(2);
  });

  it('replaces a stream whose heartbeats have stopped', async () => {
    const {request} = await registerGateway();

    request.receiveEvent('heartbeat');
    await vi.advanceTimersByTimeAsync(72_000);

    expect(requests.map(({isAborted}) => isAborted)).toEqual([true, false]);
  });

  it('keeps a stream that has heartbeats', async () => {
    const {request} = await registerGateway();

    await vi.advanceTimersByTimeAsync(60_000);
    request.receiveEvent('heartbeat');
    await vi.advanceTimersByTimeAsync(60_000);

    expect(requests).toHaveLength(1);
  });

  it('reports a refused token and stays idle', async () => {
    const {messages, request} = await registerGateway();

    request.finish(401);
    await vi.advanceTimersByTimeAsync(600_000);

    expect({messages, requestCount: requests.length}).toEqual({
      messages: ['unauthorized'],
      requestCount: 1,
    });
  });

  it('does not reconnect after unregistering', async () => {
    const {gateway, request} = await registerGateway();

    request.onerror();
    gateway.unregister();
    await vi.advanceTimersByTimeAsync(600_000);

    expect(requests).toHaveLength(1);
  });
});
