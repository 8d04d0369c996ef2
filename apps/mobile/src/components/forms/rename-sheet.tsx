import { zodResolver } from '@hookform/resolvers/zod';
import { Sheet, type TextFieldProps } from '@kalitka/ui';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useIsOnline } from '@/connectivity/use-is-online';
import { ErrorBanner } from '../mutations/error-banner';
import { OnlineButton } from '../mutations/online-button';
import { FormTextField } from './form-text-field';
import { nameSchema } from './name-schema';

const renameSchema = z.object({ name: nameSchema });

interface RenameSheetProps
  extends Pick<TextFieldProps, 'autoCapitalize' | 'autoComplete' | 'hint' | 'label'> {
  isVisible: boolean;
  title: string;
  currentName: string | null;
  /** Receives `null` for an empty field. The sheet closes when it resolves. */
  saveName(name: string | null): Promise<unknown>;
  onClose(): void;
}

/** Edits one optional name. A draft survives closing the sheet. */
export function RenameSheet({
  isVisible,
  title,
  currentName,
  saveName,
  onClose,
  ...fieldProps
}: RenameSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [saveError, setSaveError] = useState<unknown>();
  const form = useForm({
    resolver: zodResolver(renameSchema),
    values: { name: currentName ?? '' },
  });
  const { isSubmitting } = form.formState;

  const submitName = form.handleSubmit(({ name }) => {
    setSaveError(undefined);
    return saveName(name || null).then(onClose, setSaveError);
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <OnlineButton label={t('actions.save')} isLoading={isSubmitting} onPress={submitName} />
      }
    >
      <FormTextField
        {...fieldProps}
        control={form.control}
        name="name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={isOnline && !isSubmitting ? submitName : undefined}
      />
      <ErrorBanner error={saveError} />
    </Sheet>
  );
}
