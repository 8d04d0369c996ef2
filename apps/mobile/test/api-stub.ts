import { ApiStub } from '@kalitka/api-stub';
import { waitFor } from '@testing-library/react-native';

export * from '@kalitka/api-stub';

/** Runs for the test file that imports it, and starts each test from the initial state. */
export const apiStub = new ApiStub(waitFor);

beforeAll(() => apiStub.start());
beforeEach(() => apiStub.reset());
afterAll(() => apiStub.stop());
