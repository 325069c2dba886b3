import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK } from '../../dev/addresses';

/** Answers on loopback until the test file ends, and gives its address. */
export async function serve(listener: RequestListener) {
  const server = createServer(listener).on('connection', (socket) => socket.unref());
  await once(server.listen(0, LOOPBACK).unref(), 'listening');
  return `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}
