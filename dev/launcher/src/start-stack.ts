import { spawnSync } from 'node:child_process';
import { PassThrough } from 'node:stream';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import waitOn from 'wait-on';
import { SERVER_DIRECTORY } from './paths';
import { getPorts, PORT_OFFSET } from './ports';
import {
  exitWithProblems,
  listServerProblems,
  warnAboutMissingVideoPrograms,
} from './prerequisites';
import { findServerPython } from './programs';
import {
  buildMetroService,
  buildPreviewService,
  listServerServices,
  type Service,
} from './services';

const KILL_TIMEOUT_MS = 10_000;

async function waitForServices(services: Service[]): Promise<void> {
  await waitOn({
    resources: services.flatMap(({ port }) => (port ? `tcp:localhost:${port}` : [])),
  });
}

async function seedStack(python: string): Promise<void> {
  const command = `"${python}" -m dev.seed && "${python}" -m dev.stack mark-seeded`;
  await concurrently([command], { cwd: SERVER_DIRECTORY, raw: true }).result;
}

function printUrls(): void {
  const ports = getPorts(PORT_OFFSET);
  console.log(`Browser preview    http://localhost:${ports.preview}
Simulator console  http://localhost:${ports.simulator}
API reference      http://localhost:${ports.server}/apidoc/scalar/

Kalitka is ready. If a call shows no video in your browser, run \`npm run dev:browser\`.`);
}

const { values: options } = parseArgs({
  options: {
    reset: { type: 'boolean', default: false },
    'no-reload': { type: 'boolean', default: false },
    'static-preview': { type: 'boolean', default: false },
    without: { type: 'string', multiple: true, default: [] },
  },
});

// Container images often set this variable, and each service would then recompile every import.
delete process.env.PYTHONDONTWRITEBYTECODE;

const python = findServerPython();
const problems = listServerProblems(python);
if (!python || problems.length > 0) exitWithProblems(problems);
warnAboutMissingVideoPrograms();

const preparation = spawnSync(
  python,
  ['-m', 'dev.stack', 'prepare', ...(options.reset ? ['--reset'] : [])],
  { cwd: SERVER_DIRECTORY, stdio: 'inherit' },
);
if (preparation.status !== 0) process.exit(1);

const services = [
  ...listServerServices(python, !options['no-reload']),
  buildPreviewService(options['static-preview']),
  buildMetroService(),
].filter(({ name }) => !options.without.includes(name));

// The services' shutdown messages are discarded after a requested stop, but not after a crash.
const serviceOutput = new PassThrough();
serviceOutput.pipe(process.stdout);
let isStopRequested = false;
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    isStopRequested = true;
    serviceOutput.unpipe().resume();
  });
}

const stack = concurrently(services, {
  outputStream: serviceOutput,
  prefixColors: ['auto'],
  padPrefix: true,
  killOthersOn: ['failure', 'success'],
  killTimeout: KILL_TIMEOUT_MS,
});
stack.result.finally(() => process.exit(isStopRequested ? 0 : 1));

function stopServices(): void {
  for (const command of stack.commands) command.kill('SIGTERM');
}
// concurrently forwards SIGHUP unchanged, and gunicorn and Celery take it as a reload request.
process.on('SIGHUP', stopServices);

try {
  await waitForServices(services);
  if (!options.without.includes('seed')) await seedStack(python);
  printUrls();
} catch {
  if (!isStopRequested) console.error('Seeding failed; stopping the stack.');
  stopServices();
}
