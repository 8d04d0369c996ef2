import { spacing, Text } from '@kalitka/ui';
import { StyleSheet, View } from 'react-native';

export function FaceMessage({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.container}>
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
