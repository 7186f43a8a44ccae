import type { UploadState } from '@cuebird/domain/uploads/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';

import { STATE_APPEARANCES } from './uploadAppearance';

export function UploadStateBadge({ state }: { state: UploadState }): ReactElement {
  const { t } = useTranslation('uploads');
  return (
    <Row>
      <Badge label={t(`states.${state}`)} {...STATE_APPEARANCES[state]} />
    </Row>
  );
}
