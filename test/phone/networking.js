const http = require('node:http');
const { DeviceEventEmitter, Platform } = require('react-native');

const activeRequests = new Map();
let lastRequestId = 0;

function startRequest(requestId, { method, url, headers, data, incrementalUpdates }) {
  const emitEvent = (name, ...args) =>
    activeRequests.has(requestId) && DeviceEventEmitter.emit(name, [requestId, ...args]);
  const completeRequest = error => {
    emitEvent('didCompleteNetworkResponse', error?.message ?? null, false);
    activeRequests.delete(requestId);
  };

  const request = http.request(url, { method, headers, agent: false }, response => {
    let body = '';
    emitEvent('didReceiveNetworkResponse', response.statusCode, response.headers, url);
    response.setEncoding('utf8');
    response.on('data', chunk => {
      body += chunk;
      if (incrementalUpdates) emitEvent('didReceiveNetworkIncrementalData', chunk, body.length, -1);
    });
    response.on('end', () => {
      if (!incrementalUpdates) emitEvent('didReceiveNetworkData', body);
      completeRequest();
    });
    response.on('error', completeRequest);
  });
  activeRequests.set(requestId, request);
  request.on('error', completeRequest).end(data?.string);
}

/** The native side of React Native's XMLHttpRequest, which Firestore uses. It supports text only. */
exports.Networking = {
  sendRequest: Platform.select({
    android(method, url, requestId, headerEntries, data, _responseType, incrementalUpdates) {
      const headers = Object.fromEntries(headerEntries);
      startRequest(requestId, { method, url, headers, data, incrementalUpdates });
    },
    ios(options, onRequestId) {
      const requestId = ++lastRequestId;
      onRequestId(requestId);
      startRequest(requestId, options);
    },
  }),
  abortRequest(requestId) {
    const request = activeRequests.get(requestId);
    activeRequests.delete(requestId);
    request?.destroy();
  },
  addListener() {},
  removeListeners() {},
};
