import type { Call } from '@kalitka/api-client';
import {
  apiStub,
  buildCallAnsweredByMember,
  buildMissedCall,
  PARKING_CAMERA_ID,
} from '@test/api-stub';
import { renderApp } from '@test/render-app';
import { userEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';

const ARCHIVE_BUTTON = { name: 'Go to archive at this time' };

async function renderRecord(call: Call) {
  apiStub.state.calls = [call];
  await renderApp({ route: `/calls/${call.id}` });
  await screen.findByText(call.doorName);
}

it('shows the snapshot', async () => {
  await renderRecord(buildMissedCall());

  expect(screen.getByRole('img', { name: 'Snapshot of the visitor' })).toBeOnTheScreen();
});

it('says when the panel sent no snapshot', async () => {
  await renderRecord(buildMissedCall({ snapshotUrl: null }));

  expect(screen.getByText('The panel sent no snapshot')).toBeOnTheScreen();
});

it('shows who talked and for how long', async () => {
  const talkTimes = { answeredAt: '2026-03-01T09:00:00Z', endedAt: '2026-03-01T09:00:24Z' };

  await renderRecord(buildCallAnsweredByMember(talkTimes));

  expect(screen.getByText('Boris')).toBeOnTheScreen();
  expect(screen.getByText('0:24')).toBeOnTheScreen();
});

it('opens the archive at the start of the call', async () => {
  const call = buildMissedCall({ archiveCameraId: PARKING_CAMERA_ID });
  await renderRecord(call);

  await userEvent.press(screen.getByRole('button', ARCHIVE_BUTTON));

  expect(screen).toHaveSearchParams({ id: PARKING_CAMERA_ID, at: call.startedAt });
});

it('offers no archive when no camera covers the door', async () => {
  await renderRecord(buildMissedCall({ archiveCameraId: null }));

  expect(screen.queryByRole('button', ARCHIVE_BUTTON)).not.toBeOnTheScreen();
});

it('explains that a deleted call is unavailable', async () => {
  await renderApp({ route: '/calls/deleted-call' });

  expect(await screen.findByText(/no longer available/)).toBeOnTheScreen();
});
