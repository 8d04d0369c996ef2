import type { ApiTag, Call } from '@kalitka/api-client';

/** The payload of each Socket.IO event that the server emits. */
export interface ServerEvents {
  'access.revoked': object;
  'call.updated': Call;
  'resource.changed': { resource: ApiTag };
  'session.revoked': object;
}
