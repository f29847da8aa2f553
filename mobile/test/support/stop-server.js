module.exports = function stopServer() {
  return globalThis.sharedServer.stopServer();
};
