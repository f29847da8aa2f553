import { LiveConnection } from './live-connection';

afterEach(() => jest.useRealTimers());

it('reports consecutive refusals once', () => {
  jest.useFakeTimers();
  const socket = { close: jest.fn() };
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => socket);
  const handlers = { onDisconnect: jest.fn(), onRefusal: jest.fn() };
  new LiveConnection('http://localhost', { trackingToken: 'expired' }, handlers).open();

  socket.onclose({ code: 4401 });
  jest.runOnlyPendingTimers();
  socket.onclose({ code: 4401 });

  expect(handlers.onRefusal).toHaveBeenCalledTimes(1);
});
