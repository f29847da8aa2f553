const { once } = require('node:events');

module.exports = async function stopServer() {
  globalThis.serverProcess.kill();
  await once(globalThis.serverProcess, 'exit');
};
