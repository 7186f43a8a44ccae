import type { QueuedUpload } from '@cuebird/domain/moderation/endpoints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UploadCover } from '@/components/creation/UploadCover';
import { useUploadTexts } from '@/components/creation/useUploadTexts';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

import { AuthorLine } from './AuthorLine';

export function QueuedUploadSummary({ upload }: { upload: QueuedUpload }): ReactElement {
  const { t } = useTranslation();
  const { summary } = useUploadTexts(upload);
  return (
    <Row gap="md">
      <UploadCover upload={upload} aspectRatio={4 / 3} />
      <Column fill>
        <Text variant="label" color="accent" numberOfLines={1}>
          {t(`languages.${upload.lang}`)} · {upload.level}
        </Text>
        <Text variant="row">{upload.title}</Text>
        <Text variant="caption" color="muted">
          {summary}
        </Text>
        <AuthorLine author={upload.owner} isoInstant={upload.updatedAt} />
      </Column>
    </Row>
  );
}
