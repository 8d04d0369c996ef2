import { resolveRepositoryPath, SERVER_DIRECTORY } from './paths';
import { getPorts, PORT_OFFSET } from './ports';

export interface Service {
  name: string;
  command: string;
  cwd: string;
  env?: Record<string, string | undefined>;
  /** The service is ready once this port accepts connections. */
  port?: number;
}

const ports = getPorts(PORT_OFFSET);
const lanHost = process.env.KALITKA_LAN_HOST;
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

export function listServerServices(python: string, isReloadEnabled: boolean): Service[] {
  const buildModuleCommand = (moduleArguments: string) => `"${python}" -u -m ${moduleArguments}`;

  function buildReloadingCommand(moduleArguments: string) {
    const command = buildModuleCommand(moduleArguments);
    if (!isReloadEnabled) return command;
    return buildModuleCommand(`watchfiles --filter python --verbosity warning '${command}' src`);
  }

  // Each queue has its own process, so a long export never delays a ring.
  const buildWorkerCommand = (queue: string) =>
    buildReloadingCommand(
      `celery --app dev.worker:celery --quiet worker --queues ${queue} --hostname ${queue}` +
        ' --pool threads --concurrency 4 --without-gossip --without-mingle',
    );

  // SIGHUP from a closed terminal would end watchfiles but only reload its child, orphaning it.
  // `exec` replaces the shell, so the launcher waits for the service itself to exit.
  return [
    {
      name: 'server',
      command: buildReloadingCommand(
        `gunicorn dev.wsgi:app --bind ${lanHost ? '0.0.0.0' : '127.0.0.1'}:${ports.server}` +
          ' --worker-class gevent --keep-alive 75 --graceful-timeout 3 --log-level warning' +
          ' --no-control-socket',
      ),
      port: ports.server,
    },
    { name: 'calls', command: buildWorkerCommand('calls') },
    { name: 'default', command: buildWorkerCommand('default') },
    { name: 'exports', command: buildWorkerCommand('exports') },
    {
      name: 'beat',
      command: buildReloadingCommand(
        'celery --app dev.worker:celery --quiet beat --scheduler celery.beat.Scheduler',
      ),
    },
    { name: 'sms', command: buildModuleCommand('dev.fake_sms_gateway'), port: ports.smtp },
    { name: 's3', command: buildModuleCommand('dev.fake_s3'), port: ports.s3 },
    { name: 'simulator', command: buildModuleCommand('dev.simulator'), port: ports.simulator },
  ].map((service) => ({
    ...service,
    command: `trap '' HUP; exec ${service.command}`,
    cwd: SERVER_DIRECTORY,
  }));
}

export function buildPreviewService(isStatic: boolean): Service {
  const outputDirectory = resolveRepositoryPath(`dev/preview/dist/${ports.preview}`);
  return {
    name: 'preview',
    command: isStatic
      ? `expo export --platform web --output-dir "${outputDirectory}" > /dev/null` +
        ` && sirv "${outputDirectory}" --single --quiet --host 127.0.0.1 --port ${ports.preview}`
      : `expo start --web --localhost --port ${ports.preview}`,
    cwd: resolveRepositoryPath('dev/preview'),
    env: EXPO_ENVIRONMENT,
    port: ports.preview,
  };
}

export function buildMetroService(): Service {
  return {
    name: 'metro',
    command: `expo start --dev-client ${lanHost ? '--lan' : '--localhost'} --port ${ports.metro}`,
    cwd: resolveRepositoryPath('apps/mobile'),
    env: {
      ...EXPO_ENVIRONMENT,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      KALITKA_API_URL: `http://${lanHost || 'localhost'}:${ports.server}`,
    },
    port: ports.metro,
  };
}
