import axios, {AxiosError} from 'axios';
import MockAdapter from 'axios-mock-adapter';

const EMPTY_PAGE = {items: [], nextCursor: null};

/**
 * Answers the real HTTP client. A route is a method and a path, such as `GET /bookings`.
 * A GET without a handler gets an empty list, and any other request a 404.
 */
class FakeServer {
  isReachable = true;
  private handlers = new Map();
  private requests = [];

  constructor() {
    new MockAdapter(axios).onAny().reply(config => this.answerRequest(config));
  }

  resetRoutes() {
    this.isReachable = true;
    this.handlers.clear();
    this.requests = [];
  }

  /** `handler` takes `{body, query, headers}` and returns `[status, body]`, or a promise of it. */
  setHandler(route, handler) {
    this.handlers.set(route, handler);
  }

  setResponse(route, body, status = 200) {
    this.setHandler(route, () => [status, body]);
  }

  setList(route, items) {
    this.setResponse(route, {items, nextCursor: null});
  }

  setError(route, status, code, fieldErrors?) {
    this.setResponse(
      route,
      {code, message: 'For developers', fieldErrors},
      status,
    );
  }

  listRequests(route) {
    return this.requests.filter(request => request.route === route);
  }

  private async answerRequest(config) {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const url = new URL(config.url, config.baseURL || undefined);
    const request = {
      route: `${config.method.toUpperCase()} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      headers: {...config.headers},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);
    const defaultResponse =
      config.method === 'get' ? [200, EMPTY_PAGE] : [404, {code: 'not_found'}];
    return this.handlers.get(request.route)?.(request) ?? defaultResponse;
  }
}

export const fakeServer = new FakeServer();
