import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../feedback/use-announcement';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { spacing } from '../theme/tokens';

export interface FieldProps {
  label: string;
  /** Replaces `hint` and is announced to screen readers. */
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a control and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <View style={styles.error}>
          <Icon name="alert-circle" size={16} color="danger" style={styles.errorIcon} />
          <Text role="alert" variant="detail" color="danger" style={styles.errorText}>
            {error}
          </Text>
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { marginTop: 1 },
  errorText: { flex: 1 },
});
