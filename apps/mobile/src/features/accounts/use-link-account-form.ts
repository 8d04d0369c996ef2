import { zodResolver } from '@hookform/resolvers/zod';
import { toApiError, useLinkAccountMutation, useSendLinkCodeMutation } from '@kalitka/api-client';
import { triggerHaptic } from '@kalitka/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyFieldErrors } from '@/components/forms/apply-field-errors';
import { useRefetchAll } from '@/components/queries/use-refetch-all';
import { showSuccessToast } from '@/components/toast';
import { useTimer } from '@/hooks/use-timer';
import { useAppDispatch } from '@/store/hooks';
import { activeAddressSelected } from '@/store/preferences-slice';
import { type LinkAccountValues, linkAccountSchema } from './link-account-schema';

const RESEND_INTERVAL_SECONDS = 60;

export function useLinkAccountForm() {
  const { t } = useTranslation('accounts');
  const dispatch = useAppDispatch();
  const refetchAll = useRefetchAll();
  const [linkAccount] = useLinkAccountMutation();
  const [sendLinkCode, codeRequest] = useSendLinkCodeMutation();
  const [resendSeconds, startResendTimer] = useTimer();
  const [requestError, setRequestError] = useState<unknown>();
  const form = useForm<LinkAccountValues>({
    resolver: zodResolver(linkAccountSchema),
    defaultValues: { operator: 'opA', contractNo: '', method: 'password', password: '', code: '' },
  });

  function handleFailure(error: unknown) {
    const { code } = toApiError(error);
    triggerHaptic('error');
    if (code === 'wrong_contract_password') form.setError('password', { message: code });
    else if (code === 'wrong_contract_code') form.setError('code', { message: code });
    else if (!applyFieldErrors(error, form)) setRequestError(error);
  }

  async function sendCode() {
    setRequestError(undefined);
    if (!(await form.trigger('contractNo', { shouldFocus: true }))) return;
    const { operator, contractNo } = form.getValues();
    const { error } = await sendLinkCode({ contractReference: { operator, contractNo } });
    if (error) return handleFailure(error);
    startResendTimer(RESEND_INTERVAL_SECONDS);
    form.setFocus('code');
  }

  const submitForm = form.handleSubmit(async ({ method, password, code, ...contract }) => {
    setRequestError(undefined);
    const secret = method === 'password' ? { password } : { code };
    const { data, error } = await linkAccount({ linkAccountRequest: { ...contract, ...secret } });
    if (!data) return handleFailure(error);

    // Clears the dirty state, so that DiscardChangesGuard allows the navigation.
    form.reset(form.getValues());
    const [linkedAddress] = data.addresses;
    if (linkedAddress) dispatch(activeAddressSelected(linkedAddress.id));
    // Home must not open with the address list from before the link.
    await refetchAll();
    showSuccessToast(t('link.success'));
    router.dismissTo('/');
  });

  return {
    form,
    submitForm,
    requestError,
    sendCode,
    resendSeconds,
    isSendingCode: codeRequest.isLoading,
    isCodeSent: codeRequest.isSuccess,
  };
}
