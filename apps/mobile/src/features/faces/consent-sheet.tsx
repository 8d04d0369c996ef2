import type { FaceProfile } from '@kalitka/api-client';
import { Button, ListRow, Sheet, spacing } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EnrolButton } from './enrol-button';

const CONSENT_TERMS = [
  { key: 'capture', icon: 'camera-outline' },
  { key: 'storage', icon: 'shield-checkmark-outline' },
  { key: 'deletion', icon: 'trash-outline' },
] as const;

interface ConsentSheetProps {
  face: FaceProfile;
  isVisible: boolean;
  onClose(): void;
}

export function ConsentSheet({ face, isVisible, onClose }: ConsentSheetProps) {
  const { t } = useTranslation('faces');
  return (
    <Sheet
      isVisible={isVisible}
      title={t('consent.title')}
      subtitle={t('consent.subtitle')}
      onClose={onClose}
      footer={
        <>
          <EnrolButton face={face} label={t('consent.agree')} onStarted={onClose} />
          <Button variant="secondary" label={t('consent.decline')} onPress={onClose} />
        </>
      }
    >
      <View>
        {CONSENT_TERMS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`consent.${key}.title`)}
            subtitle={t(`consent.${key}.message`)}
            style={styles.term}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  term: { alignItems: 'flex-start', paddingVertical: spacing.sm },
});
