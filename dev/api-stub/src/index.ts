export { ApiStub } from './api-stub';
export * from './ids';
export { buildError, buildPage } from './route';
export { buildAccount, STUB_CONTRACT_PASSWORD } from './routes/accounts';
export { buildAddress, buildDoor, buildParentsAddress } from './routes/addresses';
export { buildSession, STUB_SMS_CODE } from './routes/auth';
export {
  buildAnsweredCall,
  buildCall,
  buildCallAnsweredByMember,
  buildEndFields,
  buildMissedCall,
} from './routes/calls';
export { buildCamera, buildCameraEvent } from './routes/cameras';
export { buildExport, buildReadyExport } from './routes/exports';
export { buildUser } from './routes/profile';
