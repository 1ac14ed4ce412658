import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

/**
 * Makes closing wait only for requests under way. By itself it would also wait for connections that
 * a browser opened ahead of need, or that fall idle later, for longer than a call can.
 */
export function drainOnClose(http: FastifyInstance): void {
  const { server } = http;
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  let sweep: NodeJS.Timeout | undefined;
  http.addHook('preClose', async () => {
    sweep = setInterval(() => {
      server.closeIdleConnections();
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, 20);
  });
  http.addHook('onClose', async () => clearInterval(sweep));
}
