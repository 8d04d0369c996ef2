import { zodResolver } from '@hookform/resolvers/zod';
import { type Camera, type ClipExport, useCreateExportMutation } from '@kalitka/api-client';
import { Divider, Sheet } from '@kalitka/ui';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyFieldErrors } from '@/components/forms/apply-field-errors';
import { ErrorBanner } from '@/components/mutations/error-banner';
import { OnlineButton } from '@/components/mutations/online-button';
import { ClipRangeFields } from './clip-range-fields';
import { type ClipRange, createClipRange, createClipRangeSchema } from './clip-range-schema';
import { ExportPanel } from './export-panel';

const DEFAULT_CLIP_SECONDS = 60;

interface DownloadFragmentSheetProps {
  isVisible: boolean;
  camera: Camera;
  /** Read each time the sheet opens. */
  initialStart: Date;
  availableFrom: Date;
  onClose(): void;
}

export function DownloadFragmentSheet(props: DownloadFragmentSheetProps) {
  const { t } = useTranslation('clips');
  return (
    <Sheet
      isVisible={props.isVisible}
      title={t('download.title')}
      subtitle={t('download.subtitle', { cameraName: props.camera.name })}
      onClose={props.onClose}
    >
      <ExportForm {...props} />
    </Sheet>
  );
}

function ExportForm({
  isVisible,
  camera,
  initialStart,
  availableFrom,
}: DownloadFragmentSheetProps) {
  const { t } = useTranslation('clips');
  const [createExport] = useCreateExportMutation();
  const [clipExport, setClipExport] = useState<ClipExport | null>(null);
  const [requestError, setRequestError] = useState<unknown>();
  const form = useForm<ClipRange>({
    resolver: zodResolver(createClipRangeSchema(availableFrom)),
    defaultValues: createClipRange(initialStart, DEFAULT_CLIP_SECONDS),
  });
  const { isSubmitting } = form.formState;

  function changeRange(range: ClipRange) {
    setClipExport(null);
    setRequestError(undefined);
    form.setValue('from', range.from);
    form.setValue('to', range.to);
    void form.trigger();
  }

  const submitForm = form.handleSubmit(async ({ from, to }) => {
    setRequestError(undefined);
    const { data, error } = await createExport({
      createExportRequest: { cameraId: camera.id, from: from.toISOString(), to: to.toISOString() },
    });
    if (data) setClipExport(data);
    else if (!applyFieldErrors(error, form)) setRequestError(error);
  });

  return (
    <>
      <ClipRangeFields form={form} onChange={changeRange} />
      <ErrorBanner error={requestError} />
      {clipExport ? (
        <>
          <Divider />
          <ExportPanel
            initialExport={clipExport}
            shouldShareWhenReady={isVisible}
            onRetried={setClipExport}
          />
        </>
      ) : (
        <OnlineButton
          label={t('download.submit')}
          icon="download-outline"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      )}
    </>
  );
}
