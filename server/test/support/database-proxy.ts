import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy to PostgreSQL that can simulate an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const sockets = new Set();
  let isAvailable = true;
  const server = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  return {
    url: url.href,
    server,
    startOutage() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    /** Discards what the open connections send, without closing them. */
    dropTraffic() {
      sockets.forEach((socket) => socket.unpipe().resume());
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
