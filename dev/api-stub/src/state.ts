import type {
  BarrierEvent,
  Call,
  CameraEvent,
  ClipExport,
  DoorOpening,
  FamilyMember,
  GuestPass,
  PassUse,
  Vehicle,
} from '@kalitka/api-client';
import { buildAccount } from './routes/accounts';
import { buildAddress } from './routes/addresses';
import { buildSession, STUB_TOKENS } from './routes/auth';
import { buildCamera, buildRecordings } from './routes/cameras';
import { buildFace } from './routes/faces';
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
    familyMembers: [] as FamilyMember[],
    faces: [buildFace()],
    passes: [] as GuestPass[],
    passUses: [] as PassUse[],
    vehicles: [] as Vehicle[],
    barrierEvents: [] as BarrierEvent[],
    doorOpenings: [] as DoorOpening[],
  };
}
