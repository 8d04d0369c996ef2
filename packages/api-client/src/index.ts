export { API_TAGS, type ApiTag } from './api';
export { type ApiError, toApiError } from './api-error';
export type { ApiDependencies, ApiState } from './base-api';
export * from './generated/endpoints';
export { createHttpClient, type HttpClient } from './http-client';
export * from './paged-endpoints';
export type { TokenStorage, Tokens } from './token-manager';
