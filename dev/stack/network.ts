import {once} from 'node:events';
import {connect, createServer, type AddressInfo} from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

const CONNECT_TIMEOUT_MS = 5000;
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

export async function isPortOpen(host: string, port: number): Promise<boolean> {
  const socket = connect({
    host,
    port,
    signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS),
  });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function waitForPort(port: number): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isPortOpen('127.0.0.1', port))) {
    if (Date.now() > deadline) {
      throw new Error(
        `Port ${port} did not open within ${STARTUP_TIMEOUT_MS} ms`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
