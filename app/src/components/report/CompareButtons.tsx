import type { TimeRange } from '@cuebird/domain/scoring/assessment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';

import { useExcerptPlayer } from './useExcerptPlayer';

interface Props {
  originalUrl: string | null;
  originalRange: TimeRange;
  takeUrl: string;
  takeRange: TimeRange;
}

/** Plays the same words as the original says them and as the learner did. */
export function CompareButtons({
  originalUrl,
  originalRange,
  takeUrl,
  takeRange,
}: Props): ReactElement {
  const { t } = useTranslation('report');
  const playExcerpt = useExcerptPlayer();
  return (
    <Row gap="sm">
      {originalUrl ? (
        <Button
          label={t('original')}
          icon="volume-high"
          variant="soft"
          size="small"
          onPress={() => playExcerpt(originalUrl, originalRange)}
        />
      ) : null}
      <Button
        label={t('mine')}
        icon="play"
        variant="soft"
        size="small"
        onPress={() => playExcerpt(takeUrl, takeRange)}
      />
    </Row>
  );
}
