import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { OptionCard } from '@/components/ui/OptionCard';
import { Text } from '@/components/ui/Text';

import type { UploadFormValues } from './uploadFormValues';
import { useFormErrorText } from './useFormErrorText';

export function RightsField(): ReactElement {
  const { t } = useTranslation('uploads');
  const describeFormError = useFormErrorText();
  const { control, setValue } = useFormContext<UploadFormValues>();
  const { field, fieldState } = useController({ control, name: 'hasRights' });
  return (
    <Column gap="xs">
      <OptionCard
        role="checkbox"
        title={t('form.rights')}
        subtitle={t('form.rightsHint')}
        isSelected={field.value}
        onPress={() => setValue('hasRights', !field.value, { shouldValidate: true })}
      />
      {fieldState.error && (
        <Text variant="caption" color="weak">
          {describeFormError(fieldState.error)}
        </Text>
      )}
    </Column>
  );
}
