import assert from 'node:assert';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type Request } from 'express';
import { Server as SocketServer } from 'socket.io';
import {
  buildError,
  type StubHandler,
  type StubRequest,
  type StubResponse,
  type StubRoutes,
} from './route';
import { accountRoutes } from './routes/accounts';
import { addressRoutes } from './routes/addresses';
import { publicRoutes, sessionRoutes } from './routes/auth';
import { barrierLogRoutes } from './routes/barrier-log';
import { callRoutes } from './routes/calls';
import { cameraRoutes } from './routes/cameras';
import { deviceTokenRoutes } from './routes/device-token';
import { doorLogRoutes } from './routes/door-log';
import { exportRoutes } from './routes/exports';
import { faceRoutes } from './routes/faces';
import { familyRoutes } from './routes/family';
import { passRoutes } from './routes/passes';
import { profileRoutes } from './routes/profile';
import { vehicleRoutes } from './routes/vehicles';
import { createInitialState } from './state';

const routes: StubRoutes = {
  ...publicRoutes,
  ...sessionRoutes,
  ...profileRoutes,
  ...accountRoutes,
  ...addressRoutes,
  ...callRoutes,
  ...deviceTokenRoutes,
  ...cameraRoutes,
  ...exportRoutes,
  ...familyRoutes,
  ...faceRoutes,
  ...passRoutes,
  ...vehicleRoutes,
  ...barrierLogRoutes,
  ...doorLogRoutes,
};

/** An in-memory HTTP and Socket.IO server with the app API's routes, on a free loopback port. */
export class ApiStub {
  state = createInitialState();
  /** While `false`, connections are dropped without a response. */
  private isReachable = true;
  private areSocketsHeld = false;
  private requests: (StubRequest & { route: string })[] = [];
  private readonly responseOverrides = new Map<string, StubResponse>();
  private readonly responseHolds = new Map<string, Promise<void>>();
  private timerAcknowledgements: (() => void)[] = [];
  private readonly httpServer = createServer(this.createRequestHandler());
  private readonly socketServer = new SocketServer(this.httpServer, { serveClient: false }).use(
    (socket, next) => {
      if (this.areSocketsHeld) return;
      const isAccepted =
        this.isReachable && socket.handshake.auth.token === this.state.tokens.accessToken;
      next(isAccepted ? undefined : new Error('unauthorized'));
    },
  );

  /** `waitUntil` repeats an assertion until it passes. */
  constructor(private readonly waitUntil: (assertion: () => void) => Promise<void>) {
    this.socketServer.on('connection', (socket) =>
      socket.on('timer.start', (acknowledge) => this.timerAcknowledgements.push(acknowledge)),
    );
  }

  get url() {
    return `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  /** Each start takes a new port, so a late request of a previous client cannot change `state`. */
  async start() {
    this.reset();
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
  }

  async stop() {
    this.httpServer.closeAllConnections();
    await this.socketServer.close();
  }

  private reset() {
    this.state = createInitialState();
    this.isReachable = true;
    this.areSocketsHeld = false;
    this.requests = [];
    this.responseOverrides.clear();
    this.responseHolds.clear();
    this.timerAcknowledgements = [];
  }

  /** Replaces the responses of `route` until `clearResponse`. */
  setResponse(route: string, response: StubResponse) {
    this.responseOverrides.set(requireRoute(route), response);
  }

  clearResponse(route: string) {
    this.responseOverrides.delete(requireRoute(route));
  }

  /** Keeps requests to `route` pending until the returned function is called. */
  holdResponses(route: string) {
    let releaseResponses = () => {};
    const hold = new Promise<void>((resolve) => {
      releaseResponses = resolve;
    });
    this.responseHolds.set(requireRoute(route), hold);
    return releaseResponses;
  }

  holdAllResponses() {
    for (const route of Object.keys(routes)) this.holdResponses(route);
  }

  /** Leaves socket handshakes unanswered, so the app does not refetch its queries on connect. */
  holdSockets() {
    this.areSocketsHeld = true;
  }

  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    if (!isReachable) this.disconnectSockets();
  }

  disconnectSockets() {
    this.socketServer.disconnectSockets(true);
  }

  getRequests(route: string): StubRequest[] {
    requireRoute(route);
    return this.requests.filter((request) => request.route === route);
  }

  waitForSocket() {
    return this.waitUntil(() =>
      assert(this.socketServer.sockets.sockets.size > 0, 'No socket is connected'),
    );
  }

  async emit(eventName: string, payload: unknown = {}) {
    await this.waitForSocket();
    this.socketServer.emit(eventName, payload);
  }

  /** Waits for the app's next `timer.start` event, and acknowledges it. */
  async expireSocketTimer() {
    await this.waitUntil(() => assert(this.timerAcknowledgements.length > 0, 'No timer is set'));
    this.timerAcknowledgements.shift()?.();
  }

  private createRequestHandler() {
    const app = express().use(express.json());
    app.use((request, _response, next) => (this.isReachable ? next() : request.socket.destroy()));

    for (const [route, handler] of Object.entries(routes)) {
      const [method, path = ''] = route.split(' ');
      app.all(
        path,
        async (
          request: Request<StubRequest['params'], unknown, unknown, StubRequest['query']>,
          response,
          next,
        ) => {
          if (request.method !== method) return next();
          const { params, query, body, headers } = request;
          const result = await this.buildResponse(route, handler, { params, query, body, headers });
          response
            .status(result.status ?? (result.body === undefined ? 204 : 200))
            .json(result.body);
        },
      );
    }
    return app;
  }

  private async buildResponse(route: string, handler: StubHandler, request: StubRequest) {
    const { state } = this;
    this.requests.push({ route, ...request });
    const isAuthorized = request.headers.authorization === `Bearer ${state.tokens.accessToken}`;
    if (!isAuthorized && !(route in publicRoutes)) return buildError(401, 'unauthorized');

    await this.responseHolds.get(route);
    return this.responseOverrides.get(route) ?? handler({ state, ...request });
  }
}

function requireRoute(route: string) {
  if (!(route in routes)) throw new Error(`The API stub has no route "${route}"`);
  return route;
}
