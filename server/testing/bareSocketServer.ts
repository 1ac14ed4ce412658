// Socket.IO with nothing behind it. The benchmarks run it to learn what a connection alone costs.
import { createServer } from 'node:http';
import { Server } from 'socket.io';

const http = createServer((_, response) => response.end());
new Server(http, { transports: ['websocket'], serveClient: false }).on('connection', (socket) =>
  socket.emit('activity.changed', { state: 'idle' }),
);
http.listen(Number(process.env.PORT), '127.0.0.1');
