import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { forgetSentPackets } from './sentPackets';

test('every packet arrives, and the lists that held them are left empty', async () => {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const server = new Server(http);
  const lists = [];
  server.on('connection', (socket) => {
    forgetSentPackets(socket.conn);
    socket.conn.on('flush', (packets) => lists.push(packets));
    for (const number of [1, 2, 3]) socket.emit('number', number);
  });
  const received = [];
  const client = io(`http://127.0.0.1:${http.address().port}`, { transports: ['websocket'] });
  client.on('number', (number) => received.push(number));
  onTestFinished(() => (client.close(), server.close()));

  await expect.poll(() => received).toEqual([1, 2, 3]);
  expect(lists).not.toHaveLength(0);
  expect(lists.flat()).toEqual([]);
});
