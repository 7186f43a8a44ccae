import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { TestMeButton } from '@/components/word-tests/TestMeButton';

interface Props {
  bookId: string;
  isPlanBook: boolean;
}

export function BookActions({ bookId, isPlanBook }: Props): ReactElement {
  const { t } = useTranslation('wordBooks');
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="stretch">
      <TestMeButton fields={{ rangeKind: 'book', bookId }} />
      {isPlanBook ? (
        <Button fill label={t('openPlan')} onPress={() => navigation.navigate('WordPlan')} />
      ) : (
        <Button
          fill
          label={t('startPlan')}
          onPress={() => navigation.navigate('WordPlanSetup', { bookId })}
        />
      )}
    </Row>
  );
}
