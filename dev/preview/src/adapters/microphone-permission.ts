import type { Permission } from '@/platform/permission';

export const browserMicrophonePermission: Permission = {
  getStatus: async () => (await navigator.permissions.query({ name: 'microphone' })).state,

  async request() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      for (const track of stream.getTracks()) track.stop();
      return 'granted';
    } catch {
      return 'denied';
    }
  },
};
