import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { describeError } from '@/i18n/describeError';
import { useFormat } from '@/i18n/useFormat';

import { measureContentBytes, type FormStep, type UploadFormValues } from './uploadFormValues';
import { useFormErrorText } from './useFormErrorText';

interface Props {
  step: FormStep;
  submitError: Error | null;
}

/** The row above the form's button: what stops the upload, or else what will be sent. */
export function FormSummary({ step, submitError }: Props): ReactElement | null {
  const { t } = useTranslation('uploads');
  const { formatBytes } = useFormat();
  const describeFormError = useFormErrorText();
  const { control } = useFormContext<UploadFormValues>();
  const { errors } = useFormState({ control });
  const values = useWatch({ control, compute: (current: UploadFormValues) => current });

  // A field's own message can be scrolled out of view.
  const fieldError =
    step === 'details'
      ? (errors.media ?? errors.title ?? errors.hasRights)
      : (errors.lines ?? (errors.pages && { message: 'pageTextRequired' }));
  const errorText = describeFormError(fieldError) ?? (submitError && describeError(submitError));
  if (errorText) {
    return (
      <Text role="alert" variant="caption" color="weak" align="center">
        {errorText}
      </Text>
    );
  }
  const contentBytes = measureContentBytes(values);
  if (values.needsFiles && (step === 'details' || contentBytes === 0)) return null;

  const count =
    values.type === 'picturebook'
      ? t('pageCount', { count: values.pages.length })
      : t('lineCount', { count: values.lines.length });
  return (
    <Text variant="caption" color="muted" align="center">
      {values.needsFiles
        ? t('form.summary', { content: count, size: formatBytes(contentBytes) })
        : t('form.reviewedAgain')}
    </Text>
  );
}
