import { TEST_INSTANT } from '@sorrel/domain/test';
import { AxiosError } from 'axios';

export const TEST_SESSION = {
  token: 'test-token',
  userId: '7d4c1f0e-5b1a-4c3d-9e2f-0a1b2c3d4e5f',
  email: 'alex@example.test',
};

/** What a handler returns for anything but a 200 with JSON. */
export class FakeResponse {
  constructor(status, data, contentType = 'application/json') {
    Object.assign(this, {
      status,
      data,
      headers: { 'content-type': contentType },
    });
  }
}

export function buildErrorResponse(statusCode, code) {
  return new FakeResponse(statusCode, { statusCode, code, message: code });
}

function buildAccount() {
  return {
    id: TEST_SESSION.userId,
    email: TEST_SESSION.email,
    createdAt: TEST_INSTANT,
    premium: false,
    premiumUntil: null,
    remainingQuotas: { photoScans: 3, coachSessions: 1 },
  };
}

/** The sync response of a server that accepts every change. */
export function acknowledgeChanges({ cursor, changes }) {
  return {
    records: changes,
    rejected: [],
    cursor: cursor + changes.length,
    epoch: 'first',
    hasMore: false,
  };
}

/** Answers requests from handlers keyed like `'POST /sync'`, each given `{ body, params }`. */
export class FakeServer {
  requests = [];

  constructor(handlers = {}) {
    this.handlers = {
      'POST /sync': ({ body }) => acknowledgeChanges(body),
      'GET /me': () => buildAccount(),
      'GET /foods/common': () => [],
      ...handlers,
    };
  }

  listRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route,
      body,
      params: config.params,
      headers: config.headers,
    };
    this.requests.push(request);

    const result =
      route in this.handlers
        ? await this.handlers[route](request)
        : buildErrorResponse(404, 'not_found');
    const response = {
      ...(result instanceof FakeResponse
        ? result
        : new FakeResponse(200, result)),
      config,
    };
    if (response.status >= 400) {
      throw new AxiosError(
        `status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
}
