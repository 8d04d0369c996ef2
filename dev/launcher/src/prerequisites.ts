import { spawnSync } from 'node:child_process';
import { SERVER_DIRECTORY } from './paths';
import { findChromium, findProgram, listMissingVideoPrograms } from './programs';

/** Returns one line per problem, each with its fix. */
export function listServerProblems(python: string | undefined): string[] {
  if (!findProgram('poetry')) {
    return ['Poetry is not on PATH. Install it: https://python-poetry.org/docs/#installation'];
  }
  if (!python) {
    return ["The server's packages are not installed. Run `poetry -C apps/server install`."];
  }
  const { status, stderr } = spawnSync(python, ['-m', 'dev.prerequisites'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  return status === 0 ? [] : stderr.trim().split('\n');
}

export function listBrowserProblems(): string[] {
  return findChromium()
    ? []
    : ['Chromium is not on PATH. Install Chromium or Google Chrome, or set CHROMIUM_PATH.'];
}

export function warnAboutMissingVideoPrograms(): void {
  for (const name of listMissingVideoPrograms()) {
    console.warn(
      `${name} is not on PATH: calls show a snapshot, cameras are offline and video tests are` +
        ' skipped. Install it as README.md describes.',
    );
  }
}

export function exitWithProblems(problems: string[]): never {
  console.error(problems.join('\n'));
  process.exit(1);
}
