import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { Transform } from 'node:stream';

import { LOOPBACK, PORTS } from '../../dev/addresses';
import type { EmulatorPorts } from '../../dev/emulators';

type Service = keyof EmulatorPorts;

const SERVICES: Service[] = ['auth', 'firestore', 'functions'];

/** A real line to the emulators, on loopback, that a test can cut. */
export async function openConnection(targets: EmulatorPorts = PORTS) {
  const sockets = new Map<Socket, Service>();
  let down: Service[] = [];
  let replyDelayMs = 0;

  function delay() {
    return new Transform({
      transform: (chunk, _, done) =>
        replyDelayMs ? setTimeout(done, replyDelayMs, null, chunk).unref() : done(null, chunk),
    });
  }

  async function relay(service: Service) {
    const server = createServer((phone) => {
      if (down.includes(service)) return phone.destroy();
      const emulator = connect(targets[service], LOOPBACK);
      for (const [socket, other] of [
        [phone, emulator],
        [emulator, phone],
      ]) {
        sockets.set(socket, service);
        socket.setNoDelay().unref();
        socket.on('error', () => other.destroy()).on('close', () => sockets.delete(socket));
      }
      phone.pipe(emulator).pipe(delay()).pipe(phone);
    });
    await once(server.listen(0, LOOPBACK).unref(), 'listening');
    return [service, (server.address() as AddressInfo).port];
  }

  return {
    ports: Object.fromEntries(await Promise.all(SERVICES.map(relay))) as EmulatorPorts,
    cut(services = SERVICES) {
      down = services;
      for (const [socket, service] of sockets) if (down.includes(service)) socket.destroy();
    },
    delayReplies(milliseconds: number) {
      replyDelayMs = milliseconds;
    },
    restore() {
      replyDelayMs = 0;
      down = [];
    },
  };
}
