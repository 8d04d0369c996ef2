import { useGetProfileQuery, useUpdateProfileMutation } from '@kalitka/api-client';
import { useEffect, useRef } from 'react';
import type { Language } from '@/i18n/language';
import { useLanguage } from '@/i18n/use-language';

/**
 * Sends the app's language to the server, which writes pushes in it. A language is sent once for
 * each launch, so two phones with different languages do not overwrite each other in a loop.
 */
export function useLanguageSync() {
  const language = useLanguage();
  const { currentData: user, isFetching, isError } = useGetProfileQuery();
  const [updateProfile] = useUpdateProfileMutation();
  const syncedLanguage = useRef<Language>(undefined);
  const serverLanguage = isFetching || isError ? undefined : user?.language;

  // A failed update is repeated after the next refetch of the profile, which a reconnect starts.
  useEffect(() => {
    if (serverLanguage === undefined) return;
    const isSynced = (syncedLanguage.current ?? serverLanguage) === language;
    syncedLanguage.current = language;
    if (isSynced) return;
    void updateProfile({ updateProfileRequest: { language } }).then(({ error }) => {
      if (error) syncedLanguage.current = undefined;
    });
  }, [language, serverLanguage, updateProfile]);
}
