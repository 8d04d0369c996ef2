import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../buttons/icon-button';
import { SCREEN_MARGIN, spacing } from '../theme/tokens';
import { useUiLabels } from '../ui-labels';
import { TitleBlock } from './title-block';

interface BackHeaderProps {
  title: string;
  subtitle?: string;
  onBack(): void;
  action?: ReactNode;
}

export function BackHeader({ title, subtitle, onBack, action }: BackHeaderProps) {
  const labels = useUiLabels();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" aria-label={labels.back} onPress={onBack} />
      <TitleBlock title={title} subtitle={subtitle} isCompact style={styles.titles} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
});
