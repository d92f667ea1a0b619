import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Starts a TCP proxy to the database at `databaseUrl`. Stopping it simulates an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const proxy = createServer((client) => {
    const upstream = connect(target);
    sockets.add(client).add(upstream);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.toString(),
    stop() {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
    restart: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
  };
}
