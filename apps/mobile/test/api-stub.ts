import { ApiStub } from '@kalitka/api-stub';
import { waitFor } from '@testing-library/react-native';

export * from '@kalitka/api-stub';

/** Starts for each test of the file that imports it, with the initial state and on a new port. */
export const apiStub = new ApiStub(waitFor);

beforeEach(() => apiStub.start());
afterEach(() => apiStub.stop());
