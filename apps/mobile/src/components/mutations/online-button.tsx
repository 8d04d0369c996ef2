import { Button, type ButtonProps, spacing, Text } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/connectivity/use-is-online';

/** A button whose action needs the server. Offline, it is disabled and shows the reason. */
export function OnlineButton({ isDisabled, style, ...buttonProps }: ButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <View style={[styles.container, style]}>
      <Button {...buttonProps} isDisabled={isDisabled || !isOnline} />
      {!isOnline && (
        <Text variant="detail" color="textSecondary" align="center">
          {t('offline.required')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
