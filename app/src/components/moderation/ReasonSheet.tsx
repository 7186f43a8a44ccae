import { decisionReasonSchema } from '@cuebird/domain/moderation/decision';
import { MAX_REASON_LENGTH } from '@cuebird/domain/uploads/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChoiceField } from '@/components/creation/form/ChoiceField';
import { FormTextField } from '@/components/creation/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const PRESETS = ['unsuitable', 'rights', 'subtitles', 'quality', 'advertising'] as const;
const reasonFormSchema = z.object({ reason: decisionReasonSchema });

interface Props {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  isLoading: boolean;
  onConfirm(reason: string): void;
  onClose(): void;
}

/** Asks a moderator for the reason that the author will read. */
export function ReasonSheet({
  message,
  confirmLabel,
  isLoading,
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  const { t } = useTranslation('moderation');
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  return (
    <Sheet {...sheetProps}>
      <Text color="muted">{message}</Text>
      <ChoiceField
        label={t('reason.presetsLabel')}
        options={PRESETS.map((preset) => ({
          value: t(`reason.presets.${preset}.text`),
          label: t(`reason.presets.${preset}.label`),
        }))}
        value={reason}
        onChange={(text) => setValue('reason', text, { shouldValidate: true })}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('reason.label')}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      <Button
        variant="danger"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={handleSubmit((values) => onConfirm(values.reason))}
      />
    </Sheet>
  );
}
