import { BackHeader, Button, IconBadge, Screen, spacing, Text } from '@kalitka/ui';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/mutations/error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useTimer } from '@/hooks/use-timer';
import { LockoutBanner } from './lockout-banner';
import { formatPhone, normalizePhone } from './phone';
import { SendCodeButton } from './send-code-button';
import { SMS_CODE_LENGTH } from './sms-code';
import { SmsCodeInput } from './sms-code-input';
import { useSignIn } from './use-sign-in';

export function SignInCodeScreen() {
  const params = useLocalSearchParams();
  const phone = normalizePhone(String(params.phone));
  if (!phone) return <Redirect href="/sign-in" />;
  return <CodeForm phone={phone} resendAtMs={Number(params.resendAtMs) || null} />;
}

function CodeForm({ phone, resendAtMs }: { phone: string; resendAtMs: number | null }) {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const signIn = useSignIn();
  const [code, setCode] = useState('');
  const [resendSeconds, startResendTimer] = useTimer(resendAtMs);
  const isLockedOut = signIn.lockoutSeconds > 0;

  async function submitCode(completeCode: string) {
    const failure = await signIn.verifyCode(phone, completeCode);
    // After a connection failure the code may still be right, so only a refused code is cleared.
    if (failure?.status === 400 || failure?.status === 423) setCode('');
  }

  function handleCodeChange(newCode: string) {
    if (signIn.isVerifyingCode || newCode === code) return;
    setCode(newCode);
    signIn.clearFailure();
    if (isOnline && newCode.length === SMS_CODE_LENGTH) void submitCode(newCode);
  }

  async function resendCode() {
    setCode('');
    startResendTimer((await signIn.sendCode(phone)) ?? 0);
  }

  return (
    <Screen
      header={<BackHeader title={t('code.title')} onBack={() => router.dismissTo('/sign-in')} />}
      footer={
        <Button
          label={t('code.submit')}
          isLoading={signIn.isVerifyingCode}
          isDisabled={!isOnline || code.length < SMS_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <View style={styles.recipient}>
        <IconBadge icon="chatbubble-ellipses-outline" size={56} />
        <View style={styles.recipientText}>
          <Text color="textSecondary">{t('code.sentTo')}</Text>
          <Text variant="heading">{formatPhone(phone)}</Text>
        </View>
      </View>
      <SmsCodeInput
        label={t('code.label')}
        value={code}
        onChange={handleCodeChange}
        isInvalid={signIn.error?.code === 'wrong_code'}
        isDisabled={isLockedOut}
      />
      <OfflineBanner />
      <LockoutBanner remainingSeconds={signIn.lockoutSeconds} />
      <ErrorBanner error={signIn.error} />
      {!isLockedOut && (
        <SendCodeButton
          variant="ghost"
          label={t('code.resend')}
          resendSeconds={resendSeconds}
          isLoading={signIn.isSendingCode}
          isDisabled={!isOnline}
          onPress={resendCode}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  recipient: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  recipientText: { flex: 1 },
});
