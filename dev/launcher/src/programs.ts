import { spawnSync } from 'node:child_process';
import which from 'which';
import { SERVER_DIRECTORY } from './paths';

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const VIDEO_PROGRAM_NAMES = ['ffmpeg', 'mediamtx'];

/** Without it, WebRTC ignores the loopback interface, the only one on an offline machine. */
export const LOOPBACK_WEBRTC_FLAG = '--allow-loopback-in-peer-connection';

export function findProgram(name: string): string | undefined {
  return which.sync(name, { nothrow: true }) ?? undefined;
}

export function findChromium(): string | undefined {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_NAMES;
  return names.map(findProgram).find(Boolean);
}

export function listMissingVideoPrograms(): string[] {
  return VIDEO_PROGRAM_NAMES.filter((name) => !findProgram(name));
}

/** Returns the interpreter of Poetry's environment, if the server is installed in it. */
export function findServerPython(): string | undefined {
  const { status, stdout } = spawnSync(
    'poetry',
    ['run', 'python', '-c', 'import kalitka, sys; print(sys.executable)'],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8' },
  );
  return status === 0 ? stdout.trim() : undefined;
}
