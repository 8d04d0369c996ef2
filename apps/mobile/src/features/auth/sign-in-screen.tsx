import { zodResolver } from '@hookform/resolvers/zod';
import {
  Button,
  Logo,
  SCREEN_MARGIN,
  Screen,
  spacing,
  Text,
  TextLink,
  useIsNarrowLayout,
} from '@kalitka/ui';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FormTextField } from '@/components/forms/form-text-field';
import { ErrorBanner } from '@/components/mutations/error-banner';
import { OfflineBanner } from '@/components/offline-banner';
import { useIsOnline } from '@/connectivity/use-is-online';
import { LANGUAGE_NAMES } from '@/i18n/language';
import { useLanguage } from '@/i18n/use-language';
import { useAppDispatch } from '@/store/hooks';
import { languageSelected } from '@/store/preferences-slice';
import { CourtyardIllustration } from './courtyard-illustration';
import { LockoutBanner } from './lockout-banner';
import { phoneSchema } from './phone';
import { useSignIn } from './use-sign-in';

const signInSchema = z.object({ phone: phoneSchema });

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const signIn = useSignIn();
  const form = useForm({ resolver: zodResolver(signInSchema), defaultValues: { phone: '' } });
  const canSendCode = isOnline && signIn.lockoutSeconds === 0;
  // On a small phone a banner takes the illustration's space, so that the field stays visible.
  const isNarrowLayout = useIsNarrowLayout();
  const hasBanner = !canSendCode || signIn.error !== undefined;

  const submitPhone = form.handleSubmit(async ({ phone }) => {
    if (!canSendCode || signIn.isSendingCode) return;
    const resendAfterSeconds = await signIn.sendCode(phone);
    if (resendAfterSeconds === null) return;
    const resendAtMs = Date.now() + resendAfterSeconds * 1000;
    router.navigate({ pathname: '/sign-in-code', params: { phone, resendAtMs } });
  });

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <>
          <OfflineBanner />
          <LockoutBanner remainingSeconds={signIn.lockoutSeconds} />
          <ErrorBanner error={signIn.error} />
          <Button
            label={t('getCode')}
            isLoading={form.formState.isSubmitting}
            isDisabled={!canSendCode}
            onPress={submitPhone}
          />
        </>
      }
    >
      {!(isNarrowLayout && hasBanner) && <CourtyardIllustration />}
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t('welcome.title')}
        </Text>
        <Text color="textSecondary">{t('welcome.message')}</Text>
      </View>
      <FormTextField
        control={form.control}
        name="phone"
        label={t('phone')}
        icon="call-outline"
        placeholder="+7 900 000-00-00"
        keyboardType="phone-pad"
        autoComplete="tel"
        onChange={signIn.clearFailure}
        onSubmitEditing={submitPhone}
      />
    </Screen>
  );
}

function BrandHeader() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'ru' ? 'en' : 'ru';

  return (
    <View style={styles.header}>
      <Logo size={36} />
      <Text variant="heading" style={styles.appName}>
        {t('appName')}
      </Text>
      <TextLink
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => dispatch(languageSelected(otherLanguage))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
  },
  appName: { flex: 1 },
  introduction: { gap: spacing.xs },
});
