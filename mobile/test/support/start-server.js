const { spawn } = require('node:child_process');
const path = require('node:path');

module.exports = async function startServer({ rootDir }) {
  const serverProcess = spawn(
    process.execPath,
    ['--import', '@swc-node/register/esm-register', 'test/support/serve.ts'],
    {
      cwd: path.join(rootDir, '../server'),
      env: { ...process.env, PORT: '0', TZ: 'Asia/Tokyo' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  globalThis.serverProcess = serverProcess;
  process.env.TEST_API_URL = await new Promise((resolve, reject) => {
    serverProcess.stdout.once('data', (output) => resolve(String(output).trim()));
    serverProcess.once('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
  });
  serverProcess.stdout.pipe(process.stdout);
};
