import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Holds a port for a server that must know its own address well before it listens. */
export async function reservePort(wanted = 0) {
  const holder = createServer((caller) => caller.destroy()).unref();
  await once(holder.listen(wanted, '127.0.0.1'), 'listening');
  const { port } = holder.address() as AddressInfo;
  return { port, release: () => once(holder.close(), 'close') };
}

/** Rejects if `wanted` is given and taken. */
export async function freePort(wanted = 0): Promise<number> {
  const { port, release } = await reservePort(wanted);
  await release();
  return port;
}
