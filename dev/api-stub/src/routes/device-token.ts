import type { StubRoutes } from '../route';

export const deviceTokenRoutes: StubRoutes = {
  'GET /device-token': ({ state }) => ({ body: state.deviceTokenStatus }),
  'PUT /device-token': ({ state, body }) => {
    state.deviceTokenStatus = {
      hasPushToken: body.pushToken !== null,
      hasCallToken: body.callToken !== null,
    };
    return { body: state.deviceTokenStatus };
  },
};
