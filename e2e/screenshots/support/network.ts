import type { Page, Request, Route } from '@playwright/test';
import { SERVER_URL } from '../../support/stack';

/** The endpoint that stands for every request except GET. */
export const MUTATIONS = 'mutations';

const UUID_PATTERN = /[\da-f-]{36}/g;
const SERVICE_UNAVAILABLE = { status: 503, code: 'service_unavailable' };

export interface Failure {
  status: number;
  code: string;
  retryAfterSeconds?: number;
}

type RouteHandler = (route: Route) => unknown;

export type Network = Awaited<ReturnType<typeof interceptNetwork>>;

/** Delays, fails or edits the server's responses. An endpoint is written as `GET /calls/:id`. */
export async function interceptNetwork(page: Page) {
  const handlers = new Map<string, RouteHandler>();
  const pendingRequests = new Set<Request>();
  const heldRoutes: Route[] = [];

  function dispatchRoute(route: Route) {
    const method = route.request().method();
    const path = new URL(route.request().url()).pathname.replace(UUID_PATTERN, ':id');
    const handler =
      handlers.get(`${method} ${path}`) ?? (method === 'GET' ? undefined : handlers.get(MUTATIONS));
    return handler ? handler(route) : route.continue();
  }

  /** The new handler also receives the requests that are being held. */
  async function setHandler(endpoint: string, handler: RouteHandler) {
    handlers.set(endpoint, handler);
    for (const route of heldRoutes.splice(0)) {
      pendingRequests.add(route.request());
      await dispatchRoute(route);
    }
  }

  function editResponses<Body>(endpoint: string, editBody: (body: Body) => object) {
    return setHandler(endpoint, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: editBody(await response.json()) });
    });
  }

  page.on('request', (request) => request.resourceType() === 'xhr' && pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
  await page.route(({ port }) => port === new URL(SERVER_URL).port, dispatchRoute);

  return {
    editResponses,
    /** Held requests are not counted. */
    countPendingRequests: () => pendingRequests.size,
    goOffline: () => page.context().setOffline(true),
    passRequests: (endpoint: string) => setHandler(endpoint, (route) => route.continue()),
    holdRequests: (endpoint: string) =>
      setHandler(endpoint, (route) => {
        heldRoutes.push(route);
        pendingRequests.delete(route.request());
      }),
    failRequests: (endpoint: string, { status, ...json }: Failure = SERVICE_UNAVAILABLE) =>
      setHandler(endpoint, (route) => route.fulfill({ status, json })),
    /** Replaces a list with one copy of its first item for each entry of `overrides`. */
    replaceItems: <Item>(endpoint: string, overrides: Partial<Item>[]) =>
      editResponses<{ items: Item[] }>(endpoint, (body) => ({
        ...body,
        items: overrides.map((fields) => ({ ...body.items[0], ...fields })),
      })),
  };
}
