export { ApiStub } from './api-stub';
export * from './ids';
export { buildError } from './route';
export { buildAccount, STUB_CONTRACT_PASSWORD } from './routes/accounts';
export { buildAddress, buildBarrier, buildDoor, buildParentsAddress } from './routes/addresses';
export { buildSession, STUB_SMS_CODE } from './routes/auth';
export { buildBarrierEvent } from './routes/barrier-log';
export {
  buildAnsweredCall,
  buildCall,
  buildCallAnsweredByMember,
  buildEndFields,
  buildMissedCall,
} from './routes/calls';
export { buildCamera, buildCameraEvent } from './routes/cameras';
export { buildDoorOpening } from './routes/door-log';
export { buildExport, buildReadyExport } from './routes/exports';
export { buildActiveFace, buildFace, buildFailedFace, buildPendingFace } from './routes/faces';
export { buildFamilyMember } from './routes/family';
export { buildPass, buildPassUse } from './routes/passes';
export { buildVehicle } from './routes/vehicles';
