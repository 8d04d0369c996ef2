import type { IconName } from '../primitives/icon';
import type { Tone } from '../theme/colors';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};
