import { callLibrary, callSystem } from '@test/mocks/call-library';
import { registerCallEndedTask } from './call-ended-task';

jest.mock('expo-callkit-telecom', () => require('@test/mocks/call-library').callLibrary);
jest.mock('expo-notifications', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

async function runTask(payload: object) {
  registerCallEndedTask();
  const [, executeTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;
  await executeTask({
    data: { notification: null, data: { dataString: JSON.stringify(payload) } },
  });
}

beforeEach(callSystem.reset);

it('stops the ringing of the call that ended', async () => {
  const sessionId = callSystem.receivePush('call-1');

  await runTask({ type: 'call_ended', callId: 'call-1' });

  expect(callLibrary.reportCallEnded).toHaveBeenCalledWith(sessionId, 'remoteEnded');
});

it('leaves another call ringing', async () => {
  callSystem.receivePush('call-2');

  await runTask({ type: 'call_ended', callId: 'call-1' });

  expect(callLibrary.reportCallEnded).not.toHaveBeenCalled();
});

it('leaves a call that this phone has answered', async () => {
  callSystem.answerSession(callSystem.receivePush('call-1'));

  await runTask({ type: 'call_ended', callId: 'call-1' });

  expect(callLibrary.reportCallEnded).not.toHaveBeenCalled();
});

it('ignores an alert that names the call', async () => {
  callSystem.receivePush('call-1');

  await runTask({ type: 'missed_call', callId: 'call-1' });

  expect(callLibrary.reportCallEnded).not.toHaveBeenCalled();
});
