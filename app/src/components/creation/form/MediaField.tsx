import { isVideoType, MAX_TITLE_LENGTH, MAX_UPLOAD_BYTES } from '@cuebird/domain/uploads/limits';
import { useMutation } from '@tanstack/react-query';
import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { useAccount } from '@/hooks/useAccount';
import { showErrorToast } from '@/services/toasts';
import { pickDocument, pickLibraryVideo, type PickedFile } from '@/services/uploads/pickFiles';
import { SPACING } from '@/theme/tokens';

import { FileRow } from './FileRow';
import type { UploadFormValues } from './uploadFormValues';
import { useFileTexts } from './useFileTexts';
import { useFormErrorText } from './useFormErrorText';

/** Turns "the_late-ferry.mp4" into "The late ferry". */
function suggestTitle(fileName: string): string {
  const words = fileName.replace(/\.\w{2,4}$/, '').replace(/[_-]+/g, ' ');
  return upperFirst(words.trim()).slice(0, MAX_TITLE_LENGTH);
}

export function MediaField(): ReactElement {
  const { t } = useTranslation('uploads');
  const { fileStore } = useAccount().services;
  const { describeFile, describeExcess } = useFileTexts();
  const describeFormError = useFormErrorText();
  const { control, getValues, setValue } = useFormContext<UploadFormValues>();
  const { errors } = useFormState({ control, name: 'media' });
  const [type, media] = useWatch({ control, name: ['type', 'media'] });
  const isVideo = isVideoType(type);

  const pickMutation = useMutation({
    mutationFn: (pickFile: typeof pickDocument) => pickFile(fileStore),
    onError: showErrorToast,
  });

  function setMedia(file: PickedFile | undefined): void {
    if (!file) return;
    const options = { shouldDirty: true, shouldValidate: true };
    const isTitleTyped = getValues('title') !== (media ? suggestTitle(media.name) : '');
    if (!isTitleTyped) setValue('title', suggestTitle(file.name), options);
    setValue('durationMs', null);
    setValue('media', file, options);
  }

  /** A callback given to mutate runs only for the latest call, so a slow earlier pick is ignored. */
  function pickMedia(pickFile: typeof pickDocument): void {
    pickMutation.mutate(pickFile, { onSuccess: setMedia });
  }

  return (
    <Column>
      <FileRow
        icon={isVideo ? 'videocam-outline' : 'musical-note-outline'}
        title={t(isVideo ? 'form.video' : 'form.audio')}
        hint={t(isVideo ? 'form.videoHint' : 'form.audioHint')}
        selection={describeFile(media)}
        error={describeExcess(media, MAX_UPLOAD_BYTES[type]) ?? describeFormError(errors.media)}
        isLoading={pickMutation.isPending}
        onPick={() => pickMedia(pickDocument)}
      />
      {isVideo && (
        <Row gap="sm" style={styles.sources}>
          <Button
            fill
            variant="soft"
            size="small"
            icon="folder-open-outline"
            label={t('form.fromFiles')}
            onPress={() => pickMedia(pickDocument)}
          />
          <Button
            fill
            variant="soft"
            size="small"
            icon="images-outline"
            label={t('form.fromPhotos')}
            onPress={() => pickMedia(pickLibraryVideo)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  sources: { paddingBottom: SPACING.md },
});
