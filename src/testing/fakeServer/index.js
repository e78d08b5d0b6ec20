import { AxiosError } from 'axios';

import { createDatabase } from './database';
import { RouteError } from './RouteError';
import { createRoutes } from './routes';

const PATHS_WITHOUT_MEMBERSHIP =
  /^\/(auth\/.*|me|families|families\/join|catalog|guides|sync\/epoch)$/;

/** Returns the path parameters if `request` matches a route such as 'GET /exports/:id'. */
function matchRoute(route, { method, path }) {
  const match = new RegExp(
    `^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  ).exec(`${method} ${path}`);
  return match && { ...match.groups };
}

const parseRequest = config => ({
  method: config.method.toUpperCase(),
  path: config.url,
  query: config.params ?? {},
  headers: config.headers.toJSON(),
  onUploadProgress: config.onUploadProgress,
  body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
});

/**
 * A stand-in for the API with one user and one family. It shows how the app handles
 * success, refusal and failure; only the tests in e2e/ show that the requests are right.
 */
export function createFakeServer({ user, content, connectivity }) {
  const sockets = new Set();
  const database = createDatabase(() =>
    sockets.forEach(socket => socket.onmessage()),
  );
  const overrides = new Set();

  function respond(route, handler) {
    const override = [route, handler];
    overrides.add(override);
    return () => overrides.delete(override);
  }

  const server = {
    ...database,
    user,
    pageSize: 500,
    requests: [],
    /** Replaces a route's handler, which may be async, until the returned function is called. */
    respond,
    reject: (route, status, code) =>
      respond(route, () => {
        throw new RouteError(status, code);
      }),
    listRequests: route =>
      server.requests.filter(request => matchRoute(route, request)),
  };
  const routes = Object.entries(createRoutes(database, server, content));

  function handleRequest(request) {
    if (!server.user.familyId && !PATHS_WITHOUT_MEMBERSHIP.test(request.path)) {
      throw new RouteError(403, 'not_a_member');
    }
    const [route, handler] = [
      ...Array.from(overrides).reverse(),
      ...routes,
    ].find(([candidate]) => matchRoute(candidate, request));
    return handler({ ...request, params: matchRoute(route, request) });
  }

  server.httpAdapter = async config => {
    if (!connectivity.getValue()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const request = parseRequest(config);
    server.requests.push(request);
    try {
      const body = await new Promise((resolve, reject) => {
        const abortRequest = () =>
          reject(new AxiosError('canceled', AxiosError.ERR_CANCELED, config));
        config.signal?.addEventListener('abort', abortRequest);
        Promise.resolve(request)
          .then(handleRequest)
          .then(resolve, reject)
          .finally(() =>
            config.signal?.removeEventListener('abort', abortRequest),
          );
      });
      return {
        config,
        status: 200,
        headers: {},
        data: JSON.stringify(body ?? null),
      };
    } catch (error) {
      // Any other error reaches the app as a request without a response.
      const response =
        error instanceof RouteError
          ? {
              config,
              status: error.status,
              headers: {},
              data: { code: error.code, message: error.code },
            }
          : undefined;
      throw new AxiosError(error.message, undefined, config, null, response);
    }
  };

  server.openWebSocket = () => {
    const socket = { send: () => {}, close: () => sockets.delete(socket) };
    sockets.add(socket);
    return socket;
  };

  return server;
}
