import { LiveConnection } from './live-connection';

let sockets;
let handlers;
let connection;

function receiveMessage(event, data) {
  sockets.at(-1).onmessage({ data: JSON.stringify({ event, data }) });
}

function reconnectSocket(code = 1006) {
  sockets.at(-1).onclose({ code });
  jest.runOnlyPendingTimers();
}

function readSentCursor() {
  sockets.at(-1).onopen();
  return JSON.parse(sockets.at(-1).send.mock.lastCall[0]).cursor;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 1, 12) });
  sockets = [];
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => {
    sockets.push({ close: jest.fn(), send: jest.fn() });
    return sockets.at(-1);
  });
  handlers = {
    onSubscribe: jest.fn(),
    onDisconnect: jest.fn(),
    onFailure: jest.fn(),
    onChange: jest.fn(),
  };
  connection = new LiveConnection('http://localhost', { trackingToken: 'token' }, handlers);
  connection.open();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('reports consecutive refusals once', () => {
  reconnectSocket(4401);
  reconnectSocket(4401);

  expect(handlers.onFailure).toHaveBeenCalledTimes(1);
});

it('closes a socket that connects after close was called', () => {
  connection.close();
  sockets[0].close.mockClear();

  sockets[0].onopen();

  expect(sockets[0].close).toHaveBeenCalled();
});

it('replaces a socket that never subscribes', () => {
  jest.advanceTimersByTime(16_000);

  expect(sockets).toHaveLength(2);
});

it.each([
  [0, 2],
  [0.9, 1],
])('with the random value %d, has created %d sockets 300 ms after a loss', (value, expected) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(value);
  sockets[0].onclose({ code: 1006 });

  jest.advanceTimersByTime(300);

  expect(sockets).toHaveLength(expected);
});

describe('after a subscription', () => {
  beforeEach(() => receiveMessage('subscribed', { cursor: 'first', missedChanges: null }));

  it('resumes from the cursor of the latest heartbeat', () => {
    receiveMessage('heartbeat', { cursor: 'second' });

    reconnectSocket();

    expect(readSentCursor()).toBe('second');
  });

  it('does not resume after midnight', () => {
    jest.setSystemTime(new Date(2027, 2, 2));

    reconnectSocket();

    expect(readSentCursor()).toBeNull();
  });

  it('reports a failure if it cannot connect when opened again', () => {
    connection.close();
    connection.open();

    reconnectSocket();

    expect(handlers.onFailure).toHaveBeenCalled();
  });

  it('reports no failure while the server restarts', () => {
    reconnectSocket();
    reconnectSocket();

    expect(handlers.onFailure).not.toHaveBeenCalled();
  });
});
