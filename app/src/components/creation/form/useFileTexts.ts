import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/useFormat';
import type { PickedFile } from '@/services/uploads/pickFiles';

interface FileTexts {
  describeFile(file: PickedFile | null): string | null;
  /** Returns the size message when file exceeds maxBytes. */
  describeExcess(file: PickedFile | null, maxBytes: number): string | undefined;
}

export function useFileTexts(): FileTexts {
  const { t } = useTranslation('uploads');
  const { formatBytes } = useFormat();
  return {
    describeFile: (file) => file && `${file.name} · ${formatBytes(file.sizeBytes)}`,
    describeExcess: (file, maxBytes) =>
      file && file.sizeBytes > maxBytes
        ? t('form.fileTooLarge', {
            size: formatBytes(file.sizeBytes),
            limit: formatBytes(maxBytes),
          })
        : undefined,
  };
}
