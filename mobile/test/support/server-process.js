const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Runs the server's `serve.ts` with `flags`, and resolves when it listens. */
async function spawnServer(flags = []) {
  const serverProcess = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'test/support/serve.ts', ...flags],
    {
      cwd: path.dirname(require.resolve('../../../server/package.json')),
      env: { ...process.env, PORT: '0', TZ: 'Asia/Tokyo' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const url = await new Promise((resolve, reject) => {
    serverProcess.stdout.once('data', (output) => resolve(String(output).trim()));
    serverProcess.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });
  serverProcess.stdout.pipe(process.stdout);
  async function stopServer() {
    serverProcess.kill();
    await once(serverProcess, 'exit');
  }
  return { url, stopServer };
}

module.exports = { spawnServer };
