import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Address,
  type GuestPass,
  type PassType,
  useCreatePassMutation,
} from '@kalitka/api-client';
import { triggerHaptic } from '@kalitka/ui';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { applyFieldErrors } from '@/components/forms/apply-field-errors';
import { getPassHref } from '@/navigation/hrefs';
import { type ParsedPassValues, type PassFormValues, passSchema } from './pass-schema';
import {
  createPresetWindow,
  getCurrentMinute,
  moveWindow,
  type ValidityWindow,
} from './validity-window';

/** Returns the pass types that the address has equipment for, the default one first. */
export function listPassTypes({ doors }: Address): [PassType, ...PassType[]] {
  if (doors.every((door) => !door.isBarrier)) return ['door'];
  if (doors.every((door) => door.isBarrier)) return ['barrier'];
  return ['door', 'barrier', 'both'];
}

function buildDefaultValues(address: Address, template?: GuestPass): PassFormValues {
  const types = listPassTypes(address);
  const now = getCurrentMinute();
  if (!template) {
    return { type: types[0], guestName: '', plate: '', ...createPresetWindow('twoHours', now) };
  }
  return {
    type: types.includes(template.type) ? template.type : types[0],
    guestName: template.guestName,
    plate: template.plate ?? '',
    ...moveWindow(template, now),
  };
}

export function usePassForm(address: Address, template?: GuestPass) {
  const [createPass] = useCreatePassMutation();
  const [requestError, setRequestError] = useState<unknown>();
  const form = useForm<PassFormValues, unknown, ParsedPassValues>({
    resolver: zodResolver(passSchema),
    defaultValues: buildDefaultValues(address, template),
  });
  const [validFrom, validTo] = useWatch({ control: form.control, name: ['validFrom', 'validTo'] });

  function setValidityWindow(validity: ValidityWindow) {
    form.setValue('validFrom', validity.validFrom);
    form.setValue('validTo', validity.validTo, { shouldValidate: true });
  }

  const submitForm = form.handleSubmit(async (values) => {
    setRequestError(undefined);
    const { data: pass, error } = await createPass({
      'Idempotency-Key': randomUUID(),
      createPassRequest: {
        ...values,
        addressId: address.id,
        validFrom: values.validFrom.toISOString(),
        validTo: values.validTo.toISOString(),
      },
    });
    triggerHaptic(pass ? 'success' : 'error');
    if (pass) {
      // Clears the dirty state, so that DiscardChangesGuard allows the navigation.
      form.reset(form.getValues());
      router.replace(getPassHref(pass.id));
    } else if (!applyFieldErrors(error, form)) {
      setRequestError(error);
    }
  });

  return {
    form,
    submitForm,
    requestError,
    validityWindow: { validFrom, validTo },
    setValidityWindow,
  };
}
