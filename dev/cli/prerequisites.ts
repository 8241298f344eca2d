import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST, type Ports } from '../ports';

export async function assertPrerequisites(): Promise<void> {
  // macOS ships a `java` launcher without a runtime, so the command must also succeed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java 17 or later is required, and "java -version" failed. Install a JDK.');
  }
  if ((await which('firebase', { nothrow: true })) === null) {
    throw new Error('The Firebase CLI is not on PATH. Run "npm install -g firebase-tools@14".');
  }
}

export async function assertPortsAvailable(ports: Ports): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop its process, or set ALUN_PORT to another first port.`,
        { cause },
      );
    }
    await once(server.close(), 'close');
  }
}
