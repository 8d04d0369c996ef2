import type { CameraEventType, Language, OperatorId } from '@kalitka/api-client';
import { expect } from '@playwright/test';
import { createJsonClient } from './json-client';
import { SIMULATOR_URL } from './stack';

export interface ContractOptions {
  operator?: OperatorId;
  language?: Language;
  /** Contracts with the same value share doors and cameras. By default each has its own. */
  building?: string;
  label?: string;
  street?: string;
  flat?: string;
  doorNames?: Record<string, string>;
  cameraNames?: Record<string, string>;
  addressCount?: number;
}

export interface Contract {
  operator: OperatorId;
  contractNo: string;
  password: string;
  /** Receives the SMS code that links the contract. */
  phone: string;
  doorIds: Record<string, string>;
  cameraIds: Record<string, string>;
}

interface PanelCall {
  callId: string;
  isActive: boolean;
  mediaSessions: {
    kind: 'video' | 'audio';
    receivedAudio: { frameCount: number; level: number; frequencyHz: number } | null;
  }[];
}

interface DoorCommand {
  doorId: string;
  doorName: string;
  result: 'opened' | 'duplicate' | 'expired' | 'unreachable';
}

interface BarrierEvent {
  plate: string | null;
  direction?: 'in' | 'out';
  isEmergencyVehicle?: boolean;
}

interface CameraEvent {
  camera: string;
  type: CameraEventType;
  occurredAt?: Date;
}

interface AccessResult {
  opened: boolean;
}

const SMS_CODE_PATTERN = /\b\d{6}\b/;

const control = createJsonClient(`${SIMULATOR_URL}/control`);

async function findSmsCode(phone: string) {
  const [sms] = await control.get<{ text: string }[]>(`/sms?${new URLSearchParams({ phone })}`);
  return sms?.text.match(SMS_CODE_PATTERN)?.[0] ?? '';
}

/** The simulator's control API. `door` and `camera` are keys of the contract's equipment. */
export const simulator = {
  async createContract(options: ContractOptions = {}) {
    const body = { building: crypto.randomUUID(), ...options };
    const { contractNo } = await control.post<{ contractNo: string }>('/contracts', body);
    return control.get<Contract>(`/contracts/${contractNo}`);
  },

  /** Resolves to the code in the phone's latest SMS, once there is one. */
  async waitForSmsCode(phone: string) {
    await expect.poll(() => findSmsCode(phone), `an SMS code for ${phone}`).toBeTruthy();
    return findSmsCode(phone);
  },

  async listDoorCommands({ doorIds }: Contract) {
    const commands = await control.get<DoorCommand[]>('/door-commands');
    return commands.filter(({ doorId }) => Object.values(doorIds).includes(doorId));
  },

  startCall: ({ contractNo }: Contract, door = 'entrance') =>
    control.post<PanelCall>('/calls', { contractNo, door }),

  getCall: (callId: string) => control.get<PanelCall>(`/calls/${callId}`),

  endCall: (callId: string, reason: 'hung_up' | 'answered_on_handset' = 'hung_up') =>
    control.post(`/calls/${callId}/end`, { reason }),

  enterKeypadCode: ({ contractNo }: Contract, code: string) =>
    control.post<AccessResult>('/keypad-entries', { contractNo, code }),

  scanFace: ({ contractNo }: Contract) => control.post<AccessResult>('/face-scans', { contractNo }),

  sendBarrierEvent: ({ contractNo }: Contract, event: BarrierEvent) =>
    control.post<AccessResult>('/barrier-events', { contractNo, ...event }),

  sendCameraEvent: ({ contractNo }: Contract, event: CameraEvent) =>
    control.post('/camera-events', { contractNo, ...event }),

  /** Gives the personal camera an archive with timecode. Call it before linking the contract. */
  addRecording: ({ contractNo }: Contract, range: { from: Date; to: Date }) =>
    control.post('/recordings', { contractNo, ...range }),

  setDoorOnline: ({ contractNo }: Contract, door: string, online: boolean) =>
    control.post('/door-statuses', { contractNo, door, online }),

  setCameraOnline: ({ contractNo }: Contract, camera: string, online: boolean) =>
    control.post('/camera-statuses', { contractNo, camera, online }),

  setOperatorMode: (operator: OperatorId, mode: 'normal' | 'down' | 'hanging' | 'garbage') =>
    control.post('/operator-modes', { operator, mode }),
};
