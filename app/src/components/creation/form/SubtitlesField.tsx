import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { pickDocument } from '@/services/uploads/pickFiles';

import { FileRow } from './FileRow';
import type { UploadFormValues } from './uploadFormValues';
import type { SubtitleImport } from './useSubtitleImport';

export function SubtitlesField({ isLoading, importSubtitles }: SubtitleImport): ReactElement {
  const { t } = useTranslation('uploads');
  const { fileStore } = useAccount().services;
  const { control } = useFormContext<UploadFormValues>();
  const [subtitles, error, lines] = useWatch({
    control,
    name: ['subtitles', 'subtitlesError', 'lines'],
  });
  const lineCountText = !isLoading && error === null && t('lineCount', { count: lines.length });

  async function pickSubtitles(): Promise<void> {
    const file = await pickDocument(fileStore);
    if (file) importSubtitles(file);
  }

  return (
    <FileRow
      icon="chatbox-ellipses-outline"
      title={t('form.subtitles')}
      hint={t(lines.length > 0 ? 'form.replaceSubtitles' : 'form.subtitlesHint')}
      selection={subtitles && compact([subtitles.name, lineCountText]).join(' · ')}
      error={error ?? undefined}
      isLoading={isLoading}
      onPick={pickSubtitles}
    />
  );
}
