import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { vi } from 'vitest';
import { listenOnLoopback } from '../../benchmarks/production-server.js';

/** Debian installs daemons in /usr/sbin, which only the PATH of root includes. */
const PROGRAM_PATH = `${process.env.PATH}:/usr/sbin`;

export async function findFreePort() {
  const { server, port } = await listenOnLoopback();
  await once(server.close(), 'close');
  return port;
}

async function probePort(port) {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
}

/**
 * Starts `command` from PATH, and waits until the optional `port` accepts connections.
 * The result's `output` collects standard output and error.
 */
export async function startProgram(command, commandArguments, { port, ...spawnOptions } = {}) {
  const childProcess = spawn(command, commandArguments, {
    env: { PATH: PROGRAM_PATH },
    ...spawnOptions,
  });
  await once(childProcess, 'spawn');
  const exitPromise = once(childProcess, 'exit');
  async function stopProgram() {
    childProcess.kill(spawnOptions.killSignal);
    await exitPromise;
  }
  const program = { childProcess, output: '', stopProgram };
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (program.output += text));
  }
  if (port) {
    await vi
      .waitFor(() => probePort(port), { timeout: 30_000 })
      .catch(async () => {
        await stopProgram();
        throw new Error(`${command} did not listen on port ${port}:\n${program.output}`);
      });
  }
  return program;
}
