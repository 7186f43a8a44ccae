import {
  MAX_SUBTITLE_FILE_BYTES,
  previewSubtitlesEndpoint,
} from '@cuebird/domain/subtitles/endpoints';
import { MAX_LINE_COUNT } from '@cuebird/domain/uploads/limits';
import { useMutation } from '@tanstack/react-query';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { describeError } from '@/i18n/describeError';
import { showToast } from '@/services/toasts';
import type { PickedFile } from '@/services/uploads/pickFiles';

import type { UploadFormValues } from './uploadFormValues';
import { useFileTexts } from './useFileTexts';

type LineValues = Pick<UploadFormValues, 'lines' | 'droppedCues' | 'hasEditedLines'>;

export interface SubtitleImport {
  isLoading: boolean;
  /** Reads file in the form's language. A file that gives no lines leaves the current ones. */
  importSubtitles(file: PickedFile): void;
}

export function useSubtitleImport(): SubtitleImport {
  const { t } = useTranslation(['uploads', 'common']);
  const { api, services } = useAccount();
  const { describeExcess } = useFileTexts();
  const { getValues, setValue } = useFormContext<UploadFormValues>();

  function setLines({ lines, droppedCues, hasEditedLines }: LineValues): void {
    setValue('droppedCues', droppedCues);
    setValue('hasEditedLines', hasEditedLines);
    setValue('lines', lines, { shouldDirty: true, shouldValidate: true });
  }

  function offerUndo(previousValues: LineValues): void {
    function restoreLines(): void {
      setValue('subtitles', null);
      setLines(previousValues);
    }
    showToast({
      message: t('form.linesReplaced'),
      action: { label: t('common:undo'), onPress: restoreLines },
    });
  }

  /** Resolves to the reason that file gave no lines, if it gave none. */
  async function readSubtitles(file: PickedFile): Promise<string | null> {
    setValue('subtitles', file, { shouldDirty: true });
    setValue('subtitlesError', null);
    const sizeMessage = describeExcess(file, MAX_SUBTITLE_FILE_BYTES);
    if (sizeMessage) return sizeMessage;

    const lang = getValues('lang');
    const { lines, droppedCues } = await api.call(previewSubtitlesEndpoint, {
      fields: { lang },
      file: await services.fileStore.createFormPart(file.uri),
    });
    if (lines.length === 0) return t('form.noSpeech', { language: t(`common:languages.${lang}`) });
    if (lines.length > MAX_LINE_COUNT) return t('errors.tooManyLines');
    if (getValues('hasEditedLines')) offerUndo(getValues());
    setLines({ lines, droppedCues, hasEditedLines: false });
    return null;
  }

  const mutation = useMutation({
    // Imports run in order, so that a slow one cannot overwrite a later one.
    scope: { id: 'subtitleImport' },
    mutationFn: async (file: PickedFile) =>
      setValue('subtitlesError', await readSubtitles(file).catch(describeError)),
  });
  return { isLoading: mutation.isPending, importSubtitles: mutation.mutate };
}
