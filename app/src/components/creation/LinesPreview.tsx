import type { Upload } from '@cuebird/domain/uploads/upload';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Column';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { LineRow } from './lines/LineRow';

const MAX_LINE_COUNT = 6;

export function LinesPreview({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation('uploads');
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('lineCount', { count: upload.lines.length })}
        onSeeAll={() => navigation.navigate('EditUpload', { uploadId: upload.id, step: 'lines' })}
      />
      <Column gap="sm">
        {upload.lines.slice(0, MAX_LINE_COUNT).map((line, index) => (
          <LineRow key={index} line={line} lineNumber={index + 1} isCurrent={false} />
        ))}
      </Column>
    </>
  );
}
