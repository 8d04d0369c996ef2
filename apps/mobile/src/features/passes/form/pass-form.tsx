import type { Address, GuestPass } from '@kalitka/api-client';
import { Banner, Screen, SegmentedControl } from '@kalitka/ui';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms/discard-changes-guard';
import { FormTextField } from '@/components/forms/form-text-field';
import { ErrorBanner } from '@/components/mutations/error-banner';
import { OnlineButton } from '@/components/mutations/online-button';
import { AddressBackHeader } from '@/features/addresses/address-back-header';
import { PlateField } from '@/features/vehicles/plate-field';
import { getFieldErrorMessage } from '@/i18n/error-messages';
import { useActivePassesQuery } from '../use-active-passes-query';
import { listPassTypes, usePassForm } from './use-pass-form';
import { ValidityFields } from './validity-fields';

interface PassFormProps {
  address: Address;
  /** The pass whose guest, plate and duration prefill the form. */
  template?: GuestPass;
}

export function PassForm({ address, template }: PassFormProps) {
  const { t } = useTranslation(['passes', 'errors']);
  const { form, submitForm, requestError, validityWindow, setValidityWindow } = usePassForm(
    address,
    template,
  );
  const { control } = form;
  const { dirtyFields, errors, isSubmitting } = form.formState;
  const { field: type } = useController({ control, name: 'type' });
  const usage = useActivePassesQuery(address.id).currentData;
  const isLimitReached = usage !== undefined && usage.activeCount >= usage.maxActiveCount;
  const types = listPassTypes(address);
  const hasPlate = type.value !== 'door';

  return (
    <Screen
      header={<AddressBackHeader title={t('form.title')} address={address} />}
      footer={
        <>
          {isLimitReached ? (
            <Banner title={t('errors:codes.pass_limit_reached')} />
          ) : (
            <ErrorBanner error={requestError} />
          )}
          <OnlineButton
            label={t('form.submit')}
            isLoading={isSubmitting}
            isDisabled={isLimitReached}
            onPress={submitForm}
          />
        </>
      }
    >
      {types.length > 1 && (
        <SegmentedControl
          aria-label={t('form.type')}
          options={types.map((value) => ({ value, label: t(`form.types.${value}`) }))}
          value={type.value}
          onChange={type.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="guestName"
        label={t('form.guestName')}
        placeholder={t('form.guestNamePlaceholder')}
        autoComplete="off"
        returnKeyType={hasPlate ? 'next' : 'done'}
        submitBehavior={hasPlate ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={hasPlate ? () => form.setFocus('plate') : undefined}
      />
      {hasPlate && <PlateField control={control} name="plate" returnKeyType="done" />}
      <ValidityFields
        value={validityWindow}
        error={getFieldErrorMessage((errors.validTo ?? errors.validFrom)?.message)}
        onChange={setValidityWindow}
      />
      <DiscardChangesGuard
        hasUnsavedChanges={Boolean(dirtyFields.guestName || dirtyFields.plate) && !isSubmitting}
      />
    </Screen>
  );
}
