import type { Call, CameraEvent, ClipExport } from '@kalitka/api-client';
import { buildAccount } from './routes/accounts';
import { buildAddress } from './routes/addresses';
import { buildSession, STUB_TOKENS } from './routes/auth';
import { buildCamera, buildRecordings } from './routes/cameras';
import { buildUser } from './routes/profile';

export type StubState = ReturnType<typeof createInitialState>;

/** One signed-in holder with one address. */
export function createInitialState() {
  return {
    tokens: { ...STUB_TOKENS },
    profile: buildUser(),
    sessions: [buildSession()],
    accounts: [buildAccount()],
    addresses: [buildAddress()],
    calls: [] as Call[],
    deviceTokenStatus: { hasPushToken: false, hasCallToken: false },
    cameras: [buildCamera()],
    recordings: buildRecordings(),
    cameraEvents: [] as CameraEvent[],
    exports: [] as ClipExport[],
  };
}
