import { once } from 'node:events';
import { type AddressInfo, type Server, type Socket } from 'node:net';

/** Listens on loopback, and can go down and come back on the same port. */
export async function listenOnLoopback(server: Server, wantedPort = 0) {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
  });
  const listen = (port: number) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(wantedPort);
  const { port } = server.address() as AddressInfo;
  return {
    port,
    restart: () => listen(port),
    stop: () =>
      new Promise((resolve) => {
        server.close(resolve);
        for (const socket of sockets) socket.destroy();
      }),
  };
}
