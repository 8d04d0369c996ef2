import { callLibrary, callSystem } from '@test/mocks/call-library';
import { waitFor } from '@testing-library/react-native';
import { createNativePushGateway } from './push-gateway';

jest.mock('expo-callkit-telecom', () => require('@test/mocks/call-library').callLibrary);
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'ios', data: 'apns-token' }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');
const handler = jest.fn();

function buildNotification(data: object, title: string | null = null) {
  return { request: { content: { title, data } } };
}

function emitEvent(addListener: jest.Mock, event: object) {
  const [listener] = addListener.mock.lastCall;
  listener(event);
}

beforeEach(callSystem.reset);

describe('tokens', () => {
  it('returns the device push token and the VoIP token', async () => {
    callLibrary.getVoIPPushToken.mockReturnValueOnce({ token: 'voip-token', type: 'APNS_VOIP' });

    const registration = await createNativePushGateway().register('user-1', 'ios');

    expect(registration).toMatchObject({ pushToken: 'apns-token', callToken: 'voip-token' });
  });

  it('returns a null callToken until the VoIP token is issued', async () => {
    callLibrary.getVoIPPushToken.mockReturnValueOnce(null);

    const { callToken } = await createNativePushGateway().register('user-1', 'ios');

    expect(callToken).toBeNull();
  });

  it('reports a new VoIP token', () => {
    createNativePushGateway().onTokenChange(handler);

    callSystem.updateToken();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('reports a push token only when it differs from the registered one', async () => {
    const gateway = createNativePushGateway();
    gateway.onTokenChange(handler);
    await gateway.register('user-1', 'ios');

    emitEvent(notifications.addPushTokenListener, { data: 'apns-token' });
    emitEvent(notifications.addPushTokenListener, { data: 'rotated-token' });

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('call pushes', () => {
  it('reports a push that arrives while the app runs', () => {
    createNativePushGateway().onCall(handler);

    callSystem.receivePush('call-1');

    expect(handler).toHaveBeenCalledWith({ type: 'incoming_call', callId: 'call-1' });
  });

  it('reports the push that started the app', async () => {
    callSystem.receivePush('call-1');

    createNativePushGateway().onCall(handler);

    await waitFor(() =>
      expect(handler).toHaveBeenCalledWith({ type: 'incoming_call', callId: 'call-1' }),
    );
  });

  it('reports a call_ended data message', () => {
    const push = { type: 'call_ended', callId: 'call-1' };
    createNativePushGateway().onCall(handler);

    emitEvent(notifications.addNotificationReceivedListener, buildNotification(push));

    expect(handler).toHaveBeenCalledWith(push);
  });
});

describe('notifications', () => {
  const payload = { type: 'barrier_event', addressId: 'address-1' };
  const response = { notification: buildNotification(payload) };

  it('reports a tap', () => {
    createNativePushGateway().onEvent(handler);

    emitEvent(notifications.addNotificationResponseReceivedListener, response);

    expect(handler).toHaveBeenCalledWith(payload);
  });

  it('consumes the tap that started the app', () => {
    notifications.getLastNotificationResponse.mockReturnValueOnce(response);

    createNativePushGateway().onEvent(handler);

    expect(handler).toHaveBeenCalledWith(payload);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it.each([
    { title: 'Missed call', shouldShowBanner: true },
    { title: null, shouldShowBanner: false },
  ])('sets shouldShowBanner=$shouldShowBanner for title=$title', async ({ title, ...expected }) => {
    createNativePushGateway();
    const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(buildNotification({}, title))).toMatchObject(expected);
  });

  it.each([
    { granted: true, canAskAgain: true, expected: 'granted' },
    { granted: false, canAskAgain: true, expected: 'prompt' },
    { granted: false, canAskAgain: false, expected: 'denied' },
  ])('maps granted=$granted canAskAgain=$canAskAgain to $expected', async (permission) => {
    notifications.getPermissionsAsync.mockResolvedValueOnce(permission);

    expect(await createNativePushGateway().permission.getStatus()).toBe(permission.expected);
  });
});

describe('a notification received in the foreground', () => {
  const content = { title: 'Guest arrived', body: 'Entrance 2', data: { type: 'guest_arrived' } };

  function receiveNotification(trigger: object) {
    createNativePushGateway();
    emitEvent(notifications.addNotificationReceivedListener, { request: { content, trigger } });
  }

  it('is posted on its channel if it is an FCM alert', () => {
    receiveNotification({ type: 'push', remoteMessage: { data: { channelId: 'access' } } });

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content,
      trigger: { channelId: 'access' },
    });
  });

  it.each([
    ['a silent FCM message', { type: 'push', remoteMessage: { data: { body: '{}' } } }],
    ['an APNs alert', { type: 'push', payload: {} }],
    ['a local notification', { type: 'channel', channelId: 'access' }],
  ])('is not posted again if it is %s', (_description, trigger) => {
    receiveNotification(trigger);

    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
