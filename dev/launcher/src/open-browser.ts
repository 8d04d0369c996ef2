import { spawn } from 'node:child_process';
import { resolveRepositoryPath } from './paths';
import { getPorts, PORT_OFFSET } from './ports';
import { exitWithProblems, listBrowserProblems } from './prerequisites';
import { findChromium, LOOPBACK_WEBRTC_FLAG } from './programs';

const chromium = findChromium() ?? exitWithProblems(listBrowserProblems());
const ports = getPorts(PORT_OFFSET);

spawn(
  chromium,
  [
    LOOPBACK_WEBRTC_FLAG,
    // A browser that is already running ignores flags, so this one has its own profile.
    `--user-data-dir=${resolveRepositoryPath('.runtime/chromium-profile')}`,
    '--no-first-run',
    ...(process.getuid?.() === 0 ? ['--no-sandbox'] : []),
    `http://localhost:${ports.preview}`,
    `http://localhost:${ports.simulator}`,
  ],
  { stdio: 'inherit' },
);
