import { apiStub, buildError } from '@test/api-stub';
import { setAppState } from '@test/app-state';
import {
  pressCallButton,
  renderAcceptedCall,
  renderIdleApp,
  renderRingingCall,
} from '@test/call-screen';
import { createFakeAdapters } from '@test/render-app';
import { waitForRequests } from '@test/requests';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { PermissionStatus } from '@/platform/permission';

const AUDIO_ROUTE = 'POST /calls/:id/audio';
const TALKING_STATUS = /^Talking/;

async function renderConnectedCall() {
  const { adapters } = await renderAcceptedCall();
  await screen.findByText(TALKING_STATUS);
  return adapters;
}

async function acceptWithMicrophone(status: PermissionStatus, promptResult = status) {
  const { microphonePermission } = createFakeAdapters();
  Object.assign(microphonePermission, { status, promptResult });
  const { adapters } = await renderAcceptedCall({ adapters: { microphonePermission } });
  return adapters;
}

it('opens no audio before Accept', async () => {
  const { adapters } = await renderRingingCall();

  await screen.findByText('Live');

  expect(adapters.webRtc.getLastConnection('audio')).toBeUndefined();
});

it('connects the audio after Accept', async () => {
  const { webRtc } = await renderConnectedCall();

  expect(webRtc.getLastConnection('audio')?.connectionState).toBe('connected');
});

it('closes the connection and releases the microphone on End', async () => {
  const { webRtc } = await renderConnectedCall();

  await pressCallButton('End');

  expect(webRtc.getLastConnection('audio')?.connectionState).toBe('closed');
  expect(webRtc.microphoneTrack).toBeNull();
});

it('reconnects on Retry after a failure', async () => {
  apiStub.setResponse(AUDIO_ROUTE, buildError(502, 'panel_unreachable'));
  const { adapters } = await renderAcceptedCall();
  await screen.findByText('Sound isn’t connected');
  apiStub.clearResponse(AUDIO_ROUTE);

  await pressCallButton('Retry');

  await screen.findByText(TALKING_STATUS);
  expect(adapters.webRtc.getLastConnection('audio')?.connectionState).toBe('connected');
});

describe('controls', () => {
  it('mutes the microphone and the system call', async () => {
    const { nativeCallUi, webRtc } = await renderConnectedCall();

    await pressCallButton('Mute');

    expect(webRtc.microphoneTrack?.enabled).toBe(false);
    expect(nativeCallUi.isMuted).toBe(true);
  });

  it('follows the mute button of the system call', async () => {
    const { nativeCallUi, webRtc } = await renderConnectedCall();

    act(() => nativeCallUi.emitAudioChange({ isMuted: true }));

    expect(screen.getByRole('switch', { name: 'Mute' })).toBeChecked();
    expect(webRtc.microphoneTrack?.enabled).toBe(false);
  });

  it('moves the audio from the speaker to the earpiece', async () => {
    const { nativeCallUi } = await renderConnectedCall();

    await pressCallButton('Speaker');

    expect(nativeCallUi.isSpeakerOn).toBe(false);
  });
});

describe('the microphone permission', () => {
  it('is requested before the first call on iOS only', async () => {
    const { microphonePermission } = createFakeAdapters();
    microphonePermission.status = 'prompt';

    await renderIdleApp({ adapters: { microphonePermission } });

    await screen.findByText('No calls yet');
    const expectedStatus = Platform.select({ ios: 'granted', android: 'prompt' });
    await waitFor(() => expect(microphonePermission.status).toBe(expectedStatus));
  });

  it('is requested on Accept', async () => {
    const { microphonePermission } = await acceptWithMicrophone('prompt', 'granted');

    await screen.findByText(TALKING_STATUS);

    expect(microphonePermission.status).toBe('granted');
  });

  it('leaves the call video-only when denied', async () => {
    const { webRtc } = await acceptWithMicrophone('denied');

    expect(await screen.findByText('Video only: no microphone access')).toBeOnTheScreen();
    expect(await screen.findByText('Live')).toBeOnTheScreen();
    expect(webRtc.getLastConnection('audio')).toBeUndefined();
  });

  it('offers the system settings when denied', async () => {
    const { systemSettings } = await acceptWithMicrophone('denied');

    await pressCallButton('Open settings');

    expect(systemSettings.openCount).toBe(1);
  });

  it('connects the audio once it is granted in the settings', async () => {
    const { microphonePermission } = await acceptWithMicrophone('denied');

    microphonePermission.status = 'granted';
    setAppState('active');

    await waitForRequests(AUDIO_ROUTE);
  });
});
