import type { ErrorResponse, Page } from '@kalitka/api-client';
import type { Request } from 'express';
import type { StubState } from './state';

const DEFAULT_PAGE_SIZE = 30;

export interface StubRequest extends Pick<Request, 'body' | 'headers'> {
  params: Record<string, string | undefined>;
  query: Record<string, string | undefined>;
}

export interface StubResponse {
  /** Defaults to 200, or to 204 without a `body`. */
  status?: number;
  body?: unknown;
}

export type StubHandler = (context: StubRequest & { state: StubState }) => StubResponse;

/** Handlers by method and Express path, such as `POST /doors/:id/open`. */
export type StubRoutes = Record<string, StubHandler>;

/** Keeps the items whose `fieldNames` equal the query parameters of the same names, if present. */
export function filterByQuery<Item>(
  items: Item[],
  query: StubRequest['query'],
  fieldNames: (keyof Item & string)[],
): Item[] {
  return items.filter((item) =>
    fieldNames.every((name) => !query[name] || item[name] === query[name]),
  );
}

export function buildPage<Item>(items: Item[], query: StubRequest['query'] = {}): Page<Item> {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function buildError(
  status: number,
  code: string,
  details?: Partial<ErrorResponse>,
): StubResponse {
  return { status, body: { code, message: `Stub error ${code}`, ...details } };
}

/** Responds with the item that has `itemId`, after applying `changes` to it, or with 404. */
export function respondWithItem<Item extends { id: string }>(
  items: Item[],
  itemId: string | undefined,
  changes?: Partial<NoInfer<Item>>,
): StubResponse {
  const item = items.find(({ id }) => id === itemId);
  return item ? { body: Object.assign(item, changes) } : buildError(404, 'not_found');
}
