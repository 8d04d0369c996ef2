import { getPorts, PORT_OFFSET } from '@kalitka/launcher/ports';

/** Runs the tests against `npm run dev` instead of starting a stack for them. */
export const USES_RUNNING_STACK = Boolean(process.env.KALITKA_USE_RUNNING_STACK);
const E2E_PORT_OFFSET = PORT_OFFSET + 100;

/** Points the launcher and the server's development tools at the stack under test. */
export const STACK_ENVIRONMENT: Record<string, string> = USES_RUNNING_STACK
  ? {}
  : { KALITKA_STACK: 'e2e', KALITKA_PORT_OFFSET: String(E2E_PORT_OFFSET) };

const ports = getPorts(USES_RUNNING_STACK ? PORT_OFFSET : E2E_PORT_OFFSET);

export const PREVIEW_URL = `http://localhost:${ports.preview}`;
export const SERVER_URL = `http://127.0.0.1:${ports.server}`;
export const SIMULATOR_URL = `http://127.0.0.1:${ports.simulator}`;
