import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A TCP proxy to PostgreSQL that simulates outages. It is closed when the test ends. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'forwarding' | 'disconnected' | 'stalled' = 'forwarding';

  function forward(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
    if (state === 'stalled') source.pause();
  }

  const server = createServer((client) => {
    if (state === 'disconnected') return void client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const proxy = {
    url: url.href,
    /** Closes every connection, and each new one. */
    disconnect() {
      state = 'disconnected';
      for (const socket of sockets) socket.destroy();
    },
    /** Keeps connections open but forwards nothing. */
    stall() {
      state = 'stalled';
      for (const socket of sockets) socket.pause();
    },
    /** Open connections stay silent for good, as after a failover. New ones are forwarded. */
    stallOpenConnections() {
      for (const socket of sockets) socket.pause();
    },
    restore() {
      state = 'forwarding';
      for (const socket of sockets) socket.resume();
    },
  };
  onTestFinished(() => {
    proxy.disconnect();
    server.close();
  });
  return proxy;
}
