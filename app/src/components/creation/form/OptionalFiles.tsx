import { isVideoType, MAX_BACKGROUND_BYTES, MAX_COVER_BYTES } from '@cuebird/domain/uploads/limits';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { useAccount } from '@/hooks/useAccount';
import { pickDocument, pickImages, type PickedFile } from '@/services/uploads/pickFiles';

import { Thumbnail } from '../Thumbnail';
import { FileRow } from './FileRow';
import type { UploadFormValues } from './uploadFormValues';
import { useFileTexts } from './useFileTexts';

interface Props {
  /** The cover of an existing upload. */
  currentCoverUri: string | null;
}

export function OptionalFiles({ currentCoverUri }: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const { fileStore } = useAccount().services;
  const { describeFile, describeExcess } = useFileTexts();
  const { control, setValue } = useFormContext<UploadFormValues>();
  const [type, needsFiles, cover, background] = useWatch({
    control,
    name: ['type', 'needsFiles', 'cover', 'background'],
  });
  const [errors, setErrors] = useState<{ cover?: string; background?: string }>({});
  const coverUri = cover?.uri ?? currentCoverUri;

  function chooseFile(
    name: 'cover' | 'background',
    file: PickedFile | undefined,
    maxBytes: number,
  ): void {
    if (!file) return;
    const error = describeExcess(file, maxBytes);
    setErrors({ [name]: error });
    if (!error) setValue(name, file, { shouldDirty: true });
  }

  return (
    <ListCard>
      <FileRow
        leading={
          <Thumbnail
            uri={coverUri}
            icon="image-outline"
            tint="primary"
            width={38}
            aspectRatio={1}
            iconSize={21}
          />
        }
        title={t('form.cover')}
        hint={t(needsFiles ? `types.${type}.coverHint` : 'form.changeCover')}
        selection={describeFile(cover)}
        error={errors.cover}
        onPick={async () =>
          chooseFile('cover', (await pickImages(fileStore, 1)).at(0), MAX_COVER_BYTES)
        }
        onClear={() => setValue('cover', null, { shouldDirty: true })}
      />
      {needsFiles && isVideoType(type) && (
        <FileRow
          icon="musical-notes-outline"
          title={t('form.background')}
          hint={t('form.backgroundHint')}
          selection={describeFile(background)}
          error={errors.background}
          onPick={async () =>
            chooseFile('background', await pickDocument(fileStore), MAX_BACKGROUND_BYTES)
          }
          onClear={() => setValue('background', null, { shouldDirty: true })}
        />
      )}
    </ListCard>
  );
}
