import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

const stalledRequests = [];

// A pending request keeps the client's timeout timer, and so the test process, alive.
afterEach(() => {
  for (const { reject } of stalledRequests.splice(0)) {
    reject(new TypeError('Network request failed'));
  }
});

function stallRequest() {
  return new Promise((_resolve, reject) => stalledRequests.push({ reject }));
}

/** The app's connection to the real server, which a test can interrupt. */
export class TestNetwork {
  isOnline = true;

  /** Replace its implementation to fail, delay or inspect requests. */
  sendRequest = jest.fn((request, options) => fetch(request, options));

  fetch = (request, options) =>
    this.isOnline
      ? this.sendRequest(request, options)
      : Promise.reject(new TypeError('Network request failed'));

  setOnline(isOnline) {
    this.isOnline = isOnline;
    act(() => onlineManager.setOnline(isOnline));
  }

  /** Fails the requests whose URL contains `path`, until `restoreRequests` is called. */
  failRequests(path) {
    this.failMatchingRequests((request) => request.url.includes(path));
  }

  /** Fails the requests whose method is not GET, until `restoreRequests` is called. */
  failWriteRequests() {
    this.failMatchingRequests((request) => request.method !== 'GET');
  }

  failMatchingRequests(isMatch) {
    this.sendRequest.mockImplementation((request, options) =>
      isMatch(request)
        ? Promise.reject(new TypeError('Network request failed'))
        : fetch(request, options),
    );
  }

  /** Answers the requests whose URL contains `path` with a 500, until `restoreRequests` is called. */
  injectServerError(path) {
    this.sendRequest.mockImplementation(async (request, options) =>
      request.url.includes(path)
        ? Response.json({ code: 'INTERNAL_ERROR' }, { status: 500 })
        : fetch(request, options),
    );
  }

  /** Lets the next matching request reach the server, and then loses its response. */
  dropNextResponse(method, path) {
    this.sendRequest.mockImplementation(async (request, options) => {
      const response = await fetch(request, options);
      if (request.method === method && request.url.includes(path)) {
        this.restoreRequests();
        throw new TypeError('Network request failed');
      }
      return response;
    });
  }

  /** Leaves the next request whose URL ends with `path` pending until the test ends. */
  stallNextRequest(path) {
    this.sendRequest.mockImplementation((request, options) => {
      if (!request.url.endsWith(path)) {
        return fetch(request, options);
      }
      this.restoreRequests();
      return stallRequest();
    });
  }

  /** Defers the requests whose URL contains `path` until the returned function is called. */
  deferRequests(path) {
    let releaseRequests;
    const releasePromise = new Promise((resolve) => (releaseRequests = resolve));
    this.sendRequest.mockImplementation(async (request, options) => {
      if (request.url.includes(path)) {
        await releasePromise;
      }
      return fetch(request, options);
    });
    return releaseRequests;
  }

  /** Leaves every request pending until the test ends. */
  stallRequests() {
    this.sendRequest.mockImplementation(stallRequest);
  }

  restoreRequests() {
    this.sendRequest.mockImplementation((request, options) => fetch(request, options));
  }
}
