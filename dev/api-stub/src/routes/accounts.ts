import type { OperatorAccount } from '@kalitka/api-client';
import { HOME_ACCOUNT_ID, PARENTS_ACCOUNT_ID, USER_ID } from '../ids';
import { buildError, buildPage, type StubRoutes } from '../route';
import { buildParentsAddress } from './addresses';
import { STUB_SMS_CODE } from './auth';

export const STUB_CONTRACT_PASSWORD = 'contract-password';

export function buildAccount(overrides?: Partial<OperatorAccount>): OperatorAccount {
  return {
    id: HOME_ACCOUNT_ID,
    userId: USER_ID,
    operator: 'opA',
    contractNo: '100001',
    role: 'holder',
    linkedAt: '2026-01-10T09:00:00Z',
    ...overrides,
  };
}

export const accountRoutes: StubRoutes = {
  'GET /accounts': ({ state }) => ({ body: buildPage(state.accounts) }),
  'POST /accounts/link-code': () => ({}),
  'POST /accounts/link': ({ state, body: { operator, contractNo, password, code } }) => {
    if (code && code !== STUB_SMS_CODE) return buildError(400, 'wrong_contract_code');
    if (!code && password !== STUB_CONTRACT_PASSWORD)
      return buildError(400, 'wrong_contract_password');
    if (state.accounts.some((account) => account.contractNo === contractNo)) {
      return buildError(409, 'contract_already_linked');
    }
    const account = buildAccount({ id: PARENTS_ACCOUNT_ID, operator, contractNo });
    const address = buildParentsAddress();
    state.accounts.push(account);
    state.addresses.push(address);
    return { status: 201, body: { account, addresses: [address] } };
  },
  'DELETE /accounts/:id': ({ state, params }) => {
    state.accounts = state.accounts.filter(({ id }) => id !== params.id);
    state.addresses = state.addresses.filter(({ accountId }) => accountId !== params.id);
    return {};
  },
};
