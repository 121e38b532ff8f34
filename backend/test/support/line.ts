import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** An address that leads to a local server, and resets every connection while it is cut. */
export async function lineTo(target: string, usualPort?: number) {
  const { hostname, port } = new URL(target);
  const open = new Set<Socket>();
  let isCut = false;
  const relay = createServer((socket) => {
    if (isCut) return void socket.resetAndDestroy();
    open.add(socket);
    pipeline(socket, connect(Number(port || usualPort), hostname), socket, () => open.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  function cut() {
    isCut = true;
    for (const socket of open) socket.destroy();
  }
  onTestFinished(() => (relay.close(), cut()));
  const url = target.replace(new URL(target).host, `127.0.0.1:${(relay.address() as AddressInfo).port}`);
  return { url, cut, mend: () => (isCut = false) };
}
