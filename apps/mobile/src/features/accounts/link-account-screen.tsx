import { Banner, Field, Screen, SegmentedControl } from '@kalitka/ui';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/back-header';
import { DiscardChangesGuard } from '@/components/forms/discard-changes-guard';
import { FormTextField } from '@/components/forms/form-text-field';
import { ErrorBanner } from '@/components/mutations/error-banner';
import { OnlineButton } from '@/components/mutations/online-button';
import { useIsOnline } from '@/connectivity/use-is-online';
import { SendCodeButton } from '@/features/auth/send-code-button';
import { SMS_CODE_INPUT_PROPS } from '@/features/auth/sms-code-input';
import { LINK_METHODS, OPERATORS } from './link-account-schema';
import { useLinkAccountForm } from './use-link-account-form';

export function LinkAccountScreen() {
  const { t } = useTranslation('accounts');
  const isOnline = useIsOnline();
  const { form, submitForm, ...link } = useLinkAccountForm();
  const { control, formState } = form;
  const { field: operator } = useController({ control, name: 'operator' });
  const { field: method } = useController({ control, name: 'method' });

  return (
    <Screen
      header={<BackHeader title={t('link.title')} subtitle={t('link.subtitle')} />}
      footer={
        <>
          <ErrorBanner error={link.requestError} />
          <OnlineButton
            label={t('link.submit')}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <Field label={t('link.operator')}>
        <SegmentedControl
          aria-label={t('link.operator')}
          options={OPERATORS.map((value) => ({ value, label: t(`operators.${value}`) }))}
          value={operator.value}
          onChange={operator.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="contractNo"
        label={t('link.contractNo')}
        hint={t('link.contractNoHint')}
        icon="document-text-outline"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(method.value)}
      />
      <Field label={t('link.method')}>
        <SegmentedControl
          aria-label={t('link.method')}
          options={LINK_METHODS.map((value) => ({ value, label: t(`link.methods.${value}`) }))}
          value={method.value}
          onChange={method.onChange}
        />
      </Field>
      {method.value === 'password' && (
        <FormTextField
          control={control}
          name="password"
          label={t('link.password')}
          icon="key-outline"
          isPassword
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={isOnline && !formState.isSubmitting ? submitForm : undefined}
        />
      )}
      {method.value === 'code' && (
        <>
          <SendCodeButton
            variant="secondary"
            icon="chatbubble-ellipses-outline"
            label={t('link.sendCode')}
            resendSeconds={link.resendSeconds}
            isLoading={link.isSendingCode}
            isDisabled={!isOnline}
            onPress={link.sendCode}
          />
          <FormTextField
            {...SMS_CODE_INPUT_PROPS}
            control={control}
            name="code"
            label={t('link.code')}
            hint={t(link.isCodeSent ? 'link.codeSent' : 'link.codeHint')}
            icon="keypad-outline"
          />
        </>
      )}
      <Banner
        tone="info"
        icon="people-outline"
        title={t('link.familyTitle')}
        message={t('link.familyMessage')}
      />
      <DiscardChangesGuard
        hasUnsavedChanges={Boolean(formState.dirtyFields.contractNo) && !formState.isSubmitting}
      />
    </Screen>
  );
}
