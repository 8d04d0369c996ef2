import { zodResolver } from '@hookform/resolvers/zod';
import { toApiError, useAddVehicleMutation } from '@kalitka/api-client';
import { Sheet, triggerHaptic } from '@kalitka/ui';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { applyFieldErrors } from '@/components/forms/apply-field-errors';
import { FormTextField } from '@/components/forms/form-text-field';
import { nameSchema } from '@/components/forms/name-schema';
import { ErrorBanner } from '@/components/mutations/error-banner';
import { OnlineButton } from '@/components/mutations/online-button';
import { plateSchema } from './plate';
import { PlateField } from './plate-field';

const vehicleSchema = z.object({ plate: plateSchema, label: nameSchema });

interface AddVehicleSheetProps {
  addressId: string;
  isVisible: boolean;
  onClose(): void;
}

/** A draft survives closing the sheet. */
export function AddVehicleSheet({ addressId, isVisible, onClose }: AddVehicleSheetProps) {
  const { t } = useTranslation('vehicles');
  const [addVehicle] = useAddVehicleMutation();
  const [requestError, setRequestError] = useState<unknown>();
  const form = useForm({
    resolver: zodResolver(vehicleSchema),
    defaultValues: { plate: '', label: '' },
  });

  function handleFailure(error: unknown) {
    const { code } = toApiError(error);
    triggerHaptic('error');
    if (code === 'duplicate_plate') form.setError('plate', { message: code });
    else if (!applyFieldErrors(error, form)) setRequestError(error);
  }

  const submitForm = form.handleSubmit(async ({ plate, label }) => {
    setRequestError(undefined);
    const addVehicleRequest = { addressId, plate, label: label || null };
    const { error } = await addVehicle({ addVehicleRequest });
    if (error) return handleFailure(error);
    triggerHaptic('success');
    form.reset();
    onClose();
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('add.title')}
      subtitle={t('add.subtitle')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={requestError} />
          <OnlineButton
            label={t('add.submit')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <PlateField
        control={form.control}
        name="plate"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('label')}
      />
      <FormTextField
        control={form.control}
        name="label"
        label={t('add.label')}
        hint={t('add.labelHint')}
        placeholder={t('add.labelPlaceholder')}
        returnKeyType="done"
      />
    </Sheet>
  );
}
