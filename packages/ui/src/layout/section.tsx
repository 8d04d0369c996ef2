import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LinkAction } from '../buttons/text-link';
import { spacing } from '../theme/tokens';
import { SectionHeader } from './section-header';

interface SectionProps {
  title: string;
  action?: LinkAction;
  children: ReactNode;
}

/** A titled group. The title is closer to `children` than to the content above it. */
export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} action={action} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.xs },
});
