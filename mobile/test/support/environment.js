const { testEnvironment } = require('jest-expo/jest-preset');
const { WebSocket } = require('ws');

const ReactNativeEnvironment = require(testEnvironment);

/** Keeps Node's network classes for setup.ts, because jest-expo replaces the globals with stubs. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = { fetch, Request, Response, Headers, AbortController, WebSocket };
  }
};
