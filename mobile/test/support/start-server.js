const { spawnServer } = require('./server-process');

module.exports = async function startServer() {
  globalThis.sharedServer = await spawnServer();
  process.env.TEST_API_URL = globalThis.sharedServer.url;
};
