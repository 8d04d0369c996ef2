import { useAppSelector } from '@/store/hooks';
import { selectLanguagePreference } from '@/store/preferences-slice';
import { getDeviceLanguage } from './language';

export function useLanguage() {
  return useAppSelector(selectLanguagePreference) ?? getDeviceLanguage();
}
