import type { Report } from '@cuebird/domain/works/report';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';

export function ReportActions({ report: { work } }: { report: Report }): ReactElement {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch">
      <Button
        fill
        label={t('practiseSounds')}
        variant="soft"
        onPress={() => navigation.navigate('LessonList', { module: 'pronunciation' })}
      />
      <Button
        fill
        label={t('dubAgain')}
        onPress={() =>
          navigation.navigate('Studio', { clipId: work.clipId, speaker: work.speaker ?? undefined })
        }
      />
    </Row>
  );
}
