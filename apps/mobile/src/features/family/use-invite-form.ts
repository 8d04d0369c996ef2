import { zodResolver } from '@hookform/resolvers/zod';
import { type Camera, toApiError, useInviteFamilyMemberMutation } from '@kalitka/api-client';
import { triggerHaptic } from '@kalitka/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { showSuccessToast } from '@/components/toast';
import { useIsOnline } from '@/connectivity/use-is-online';
import { formatPhone, phoneSchema } from '@/features/auth/phone';
import { getErrorMessage } from '@/i18n/error-messages';

const PHONE_ERROR_CODES = ['already_invited', 'cannot_invite_self'];

const inviteSchema = z.object({ phone: phoneSchema, cameraIds: z.array(z.string()) });

export function useInviteForm(accountId: string, cameras: Camera[]) {
  const { t } = useTranslation(['family', 'common']);
  const isOnline = useIsOnline();
  const params = useLocalSearchParams<{ phone?: string }>();
  const [inviteFamilyMember] = useInviteFamilyMemberMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const form = useForm({
    resolver: zodResolver(inviteSchema),
    defaultValues: {
      phone: formatPhone(params.phone ?? ''),
      cameraIds: cameras.filter(({ group }) => group !== 'personal').map(({ id }) => id),
    },
  });

  const showConfirmation = form.handleSubmit(({ phone }) => {
    Keyboard.dismiss();
    setErrorMessage(undefined);
    form.setValue('phone', formatPhone(phone));
    setIsConfirmationVisible(true);
  });

  function handleFailure(error: unknown) {
    const { code } = toApiError(error);
    triggerHaptic('error');
    if (!PHONE_ERROR_CODES.includes(code)) return setErrorMessage(getErrorMessage(error));
    setIsConfirmationVisible(false);
    form.setError('phone', { message: code }, { shouldFocus: true });
  }

  const sendInvitation = form.handleSubmit(async (values) => {
    setErrorMessage(undefined);
    const inviteFamilyMemberRequest = { ...values, accountId };
    const { error } = await inviteFamilyMember({ inviteFamilyMemberRequest });
    if (error) return handleFailure(error);

    setIsConfirmationVisible(false);
    // Clears the dirty state, so that DiscardChangesGuard allows the navigation.
    form.reset(form.getValues());
    showSuccessToast(t('invite.sent'));
    router.dismissTo('/family');
  });

  return {
    form,
    showConfirmation,
    confirmationProps: {
      isVisible: isConfirmationVisible,
      isLoading: form.formState.isSubmitting,
      disabledReason: isOnline ? undefined : t('common:offline.required'),
      error: isOnline ? errorMessage : undefined,
      onConfirm: sendInvitation,
      onClose: () => setIsConfirmationVisible(false),
    },
  };
}
