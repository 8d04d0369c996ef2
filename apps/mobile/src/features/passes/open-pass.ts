import { router } from 'expo-router';

export function openPass(passId: string) {
  router.navigate({ pathname: '/passes/[id]', params: { id: passId } });
}
