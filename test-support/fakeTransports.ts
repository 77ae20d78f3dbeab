export function buildErrorResult(code, message = code, overrides = {}) {
  return {
    error: {
      kind: 'response',
      code,
      message,
      messageParameters: {},
      validationErrors: [],
      ...overrides,
    },
  };
}

export const NETWORK_ERROR_RESULT = { error: { kind: 'network' } };

/**
 * Replaces the HTTP client and the socket. `routes` maps "GET /me" or "message:send" to a
 * response body, an error result, or a function of the request that returns either.
 */
export function createFakeTransports(routes = {}) {
  const requests = [];
  const listeners = {};

  async function answerRequest(route, request) {
    requests.push({ route, request });
    if (!(route in routes)) {
      throw new Error(`routes has no entry for "${route}"`);
    }
    const entry = routes[route];
    const result = typeof entry === 'function' ? await entry(request) : entry;
    return 'error' in result ? result : { data: result };
  }

  return {
    routes,
    httpClient: {
      sendRequest: request =>
        answerRequest(`${request.method ?? 'GET'} ${request.url}`, request),
    },
    socket: {
      connect: jest.fn(),
      disconnect: jest.fn(),
      sendRequest: ({ eventName, payload }) =>
        answerRequest(eventName, payload),
      onEvent: listener => (listeners.event = listener),
      onConnect: listener => (listeners.connect = listener),
      onRejection: listener => (listeners.rejection = listener),
    },
    listRequests: route =>
      requests
        .filter(entry => entry.route === route)
        .map(entry => entry.request),
    emitServerEvent: (eventName, payload) =>
      listeners.event(eventName, payload),
    emitConnect: (isReconnection = true) => listeners.connect(isReconnection),
    emitRejection: () => listeners.rejection(),
  };
}
