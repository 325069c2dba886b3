import { Agent } from 'node:http';

import XMLHttpRequest from 'xhr2';

// The emulator closes a WebChannel connection without saying so, so none is used twice.
XMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

const { nodeNetwork = { fetch } } = globalThis;

function fetchAndClose(request, options) {
  const headers = new Headers(options?.headers ?? request.headers);
  headers.set('Connection', 'close');
  return nodeNetwork.fetch(request, { ...options, headers });
}

Object.assign(globalThis, nodeNetwork, { fetch: fetchAndClose, XMLHttpRequest, self: globalThis });
