import { randomInt } from 'node:crypto';
import type {
  Address,
  Language,
  LinkAccountResult,
  SignInResult,
  Tokens,
} from '@kalitka/api-client';
import { createJsonClient, type JsonClient } from './json-client';
import { type Contract, type ContractOptions, simulator } from './simulator';
import { PREVIEW_URL, SERVER_URL } from './stack';

export interface SignedInUser {
  id: string;
  phone: string;
  tokens: Tokens;
  /** Calls the app's API in this user's session. */
  api: JsonClient;
}

export interface Resident extends SignedInUser {
  contract: Contract;
  address: Address;
}

export function generatePhone(): string {
  return `+7912${randomInt(1_000_000, 10_000_000)}`;
}

export function createApiClient({ accessToken }: Tokens): JsonClient {
  return createJsonClient(SERVER_URL, { Authorization: `Bearer ${accessToken}` });
}

export async function signInUser(
  phone = generatePhone(),
  language: Language = 'en',
): Promise<SignedInUser> {
  const anonymousApi = createJsonClient(SERVER_URL);
  await anonymousApi.post('/auth/code', { phone, language });
  const code = await simulator.waitForSmsCode(phone);
  const { user, ...tokens } = await anonymousApi.post<SignInResult>('/auth/verify', {
    phone,
    code,
    language,
  });
  return { id: user.id, phone, tokens, api: createApiClient(tokens) };
}

/** Links the contract and resolves to its first address. */
export async function linkContract(user: SignedInUser, contract: Contract): Promise<Address> {
  const { operator, contractNo, password } = contract;
  const { addresses } = await user.api.post<LinkAccountResult>('/accounts/link', {
    operator,
    contractNo,
    password,
  });
  if (!addresses[0]) throw new Error(`contractNo=${contractNo} has no address`);
  return addresses[0];
}

export async function createResident(options: ContractOptions = {}): Promise<Resident> {
  const user = await signInUser(generatePhone(), options.language);
  const contract = await simulator.createContract(options);
  return { ...user, contract, address: await linkContract(user, contract) };
}

/** What the preview stores after a sign-in: its token storage and the persisted session slice. */
export function buildStorageState(user: Pick<SignedInUser, 'id' | 'tokens'>, origin = PREVIEW_URL) {
  const persistedState = { session: JSON.stringify({ userId: user.id }) };
  const localStorage = [
    { name: 'tokens', value: JSON.stringify(user.tokens) },
    { name: 'persist:root', value: JSON.stringify(persistedState) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
