export { expect } from '@playwright/test';
export { test } from './fixtures';
export { type Contract, simulator } from './simulator';
export { createResident, generatePhone, linkContract, type Resident, signInUser } from './users';
export { expectVideoToDecode } from './video';
