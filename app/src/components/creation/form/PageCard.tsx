import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { showErrorToast } from '@/services/toasts';
import { pickImages } from '@/services/uploads/pickFiles';

import { Thumbnail } from '../Thumbnail';
import { FormTextField } from './FormTextField';
import type { UploadFormValues } from './uploadFormValues';

interface Props {
  index: number;
  onMoveUp?(): void;
  onMoveDown?(): void;
  onRemove(): void;
}

export function PageCard({ index, onMoveUp, onMoveDown, onRemove }: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const { fileStore } = useAccount().services;
  const { control, setValue, clearErrors } = useFormContext<UploadFormValues>();
  const [needsFiles, image] = useWatch({ control, name: ['needsFiles', `pages.${index}.image`] });
  const page = { number: index + 1 };

  async function replaceImage(): Promise<void> {
    const file = (await pickImages(fileStore, 1)).at(0);
    if (!file) return;
    setValue(`pages.${index}.image`, file, { shouldDirty: true });
    clearErrors('lines');
  }

  return (
    <Card>
      {needsFiles && (
        <Row gap="md">
          <Touchable
            label={t('pages.choosePicture', page)}
            onPress={() => replaceImage().catch(showErrorToast)}
          >
            <Thumbnail uri={image?.uri ?? null} icon="image-outline" tint="amber" width={132} />
          </Touchable>
          <Column fill gap="sm">
            <Text variant="label" color="accent">
              {t('pages.number', page)}
            </Text>
            <Row gap="xs" wrap>
              {onMoveUp && (
                <IconButton
                  variant="soft"
                  icon="arrow-up"
                  label={t('pages.moveUp', page)}
                  onPress={onMoveUp}
                />
              )}
              {onMoveDown && (
                <IconButton
                  variant="soft"
                  icon="arrow-down"
                  label={t('pages.moveDown', page)}
                  onPress={onMoveDown}
                />
              )}
              <IconButton
                variant="soft"
                icon="trash-outline"
                color="weak"
                label={t('pages.remove', page)}
                onPress={onRemove}
              />
            </Row>
          </Column>
        </Row>
      )}
      <FormTextField
        control={control}
        name={`pages.${index}.text`}
        label={t('pages.text', page)}
        multiline
      />
      <FormTextField
        control={control}
        name={`pages.${index}.translation`}
        label={t('pages.translation', page)}
        isLabelHidden
        icon="language-outline"
        placeholder={t('lineSheet.translation')}
      />
    </Card>
  );
}
