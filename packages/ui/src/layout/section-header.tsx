import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type LinkAction, TextLink } from '../buttons/text-link';
import { Text } from '../primitives/text';
import { spacing } from '../theme/tokens';

interface SectionHeaderProps {
  title: string;
  action?: LinkAction;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="rowTitle" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  // The touch target overflows the row, so headers with and without an action have one height.
  action: { alignItems: 'flex-end', marginVertical: -spacing.md },
});
