import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { LOOPBACK, PORTS } from '../../dev/addresses';
import type { EmulatorPorts } from '../../dev/emulators';

type Service = keyof EmulatorPorts;

const SERVICES: Service[] = ['auth', 'firestore', 'functions'];

/** A real line to the emulators, on loopback, that a test can cut. */
export async function openConnection(targets: EmulatorPorts = PORTS) {
  const sockets = new Map<Socket, Service>();
  let down: Service[] = [];

  async function relay(service: Service) {
    const server = createServer((phone) => {
      if (down.includes(service)) return phone.destroy();
      const emulator = connect(targets[service], LOOPBACK);
      for (const [socket, other] of [
        [phone, emulator],
        [emulator, phone],
      ]) {
        sockets.set(socket, service);
        socket.setNoDelay().unref().pipe(other);
        socket.on('error', () => other.destroy()).on('close', () => sockets.delete(socket));
      }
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
    restore() {
      down = [];
    },
  };
}
