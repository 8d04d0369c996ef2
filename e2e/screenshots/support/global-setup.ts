import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Language } from '@kalitka/api-client';
import { SERVER_DIRECTORY } from '@kalitka/launcher/paths';
import { STACK_ENVIRONMENT } from '../../support/stack';
import { createResident, type SignedInUser, signInUser } from '../../support/users';
import { createLongNameHousehold } from './long-names';
import { findItem, LANGUAGES, savePersonas } from './personas';

const SEEDED_PHONE_PREFIXES = { en: '+791600000', ru: '+792600000' };
const MINUTE_MS = 60_000;

async function exportClip(user: SignedInUser): Promise<void> {
  const camera = await findItem(user, '/cameras');
  const from = new Date(Date.now() - 30 * MINUTE_MS);
  const to = new Date(from.getTime() + MINUTE_MS);
  await user.api.post('/exports', { cameraId: camera.id, from, to });
}

async function createPersonas(language: Language): Promise<void> {
  const [holder, member, empty, unlinked, longNames] = await Promise.all([
    signInUser(`${SEEDED_PHONE_PREFIXES[language]}48`, language),
    signInUser(`${SEEDED_PHONE_PREFIXES[language]}49`, language),
    createResident({ language }),
    signInUser(undefined, language),
    createLongNameHousehold(language),
  ]);
  await Promise.all([holder, longNames].map(exportClip));
  savePersonas(language, {
    holder,
    'family-member': member,
    empty,
    unlinked,
    'long-names': longNames,
  });
}

export default async function prepareStack(): Promise<void> {
  for (const language of LANGUAGES) {
    await promisify(execFile)('poetry', ['run', 'python', '-m', 'dev.seed', language], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...STACK_ENVIRONMENT },
    });
  }
  await Promise.all(LANGUAGES.map(createPersonas));
}
