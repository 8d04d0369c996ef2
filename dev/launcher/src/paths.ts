import { fileURLToPath } from 'node:url';

export function resolveRepositoryPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../../${relativePath}`, import.meta.url));
}

export const SERVER_DIRECTORY = resolveRepositoryPath('apps/server');
