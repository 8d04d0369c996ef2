import type { Language, Tokens } from '@kalitka/api-client';
import { createJsonClient } from '../../support/json-client';
import { SERVER_URL } from '../../support/stack';
import { createApiClient, type SignedInUser } from '../../support/users';

export const LANGUAGES: Language[] = ['en', 'ru'];

/** The users that all scenes share. A scene that changes data creates its own user instead. */
export type PersonaName = 'holder' | 'family-member' | 'empty' | 'unlinked' | 'long-names';

type Personas = Record<PersonaName, Omit<SignedInUser, 'api'>>;

/** Playwright's workers inherit the environment of the global setup. */
export function savePersonas(language: Language, personas: Personas): void {
  process.env[`KALITKA_PERSONAS_${language}`] = JSON.stringify(personas);
}

/** Refreshes the access token, because a run can outlast it. */
export async function loadPersona(language: Language, name: PersonaName): Promise<SignedInUser> {
  const personas: Personas = JSON.parse(process.env[`KALITKA_PERSONAS_${language}`] ?? '');
  const { refreshToken } = personas[name].tokens;
  const { accessToken } = await createJsonClient(SERVER_URL).post<Tokens>('/auth/refresh', {
    refreshToken,
  });
  const tokens = { accessToken, refreshToken };
  return { ...personas[name], tokens, api: createApiClient(tokens) };
}

/** Returns the first item of a list endpoint, at the user's first address, that has `fields`. */
export async function findItem<Item extends { id: string }>(
  { api }: SignedInUser,
  listPath: string,
  fields: object = {},
): Promise<Item> {
  const addresses = await api.get<{ items: { id: string }[] }>('/addresses');
  const { items } = await api.get<{ items: Item[] }>(
    `${listPath}?addressId=${addresses.items[0]?.id}`,
  );
  const item = items.find((candidate) =>
    Object.entries(fields).every(([name, value]) => Reflect.get(candidate, name) === value),
  );
  if (!item) throw new Error(`listPath=${listPath} has no item with ${JSON.stringify(fields)}`);
  return item;
}
