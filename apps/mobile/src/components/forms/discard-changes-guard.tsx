import { ConfirmationSheet } from '@kalitka/ui';
import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Asks before any back gesture or button leaves a screen with unsaved input. */
export function DiscardChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function leaveScreen() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
      onConfirm={leaveScreen}
      onClose={() => setBlockedAction(null)}
    />
  );
}
