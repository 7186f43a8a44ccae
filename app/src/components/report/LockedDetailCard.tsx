import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function LockedDetailCard({
  withheldWeakPointCount,
}: {
  withheldWeakPointCount: number;
}): ReactElement {
  const { t } = useTranslation(['report', 'common']);
  const navigation = useNavigation();
  const features: { icon: IconName; text: string }[] = [
    { icon: 'stats-chart', text: t('locked.subScores') },
    { icon: 'pulse', text: t('locked.intonation') },
    { icon: 'list', text: t('locked.lines') },
  ];
  if (withheldWeakPointCount > 0)
    features.push({ icon: 'ear', text: t('locked.moreSounds', { count: withheldWeakPointCount }) });
  return (
    <Card>
      <Row gap="sm" justify="space-between">
        <Text role="heading" variant="row">
          {t('locked.title')}
        </Text>
        <Badge tint="amber" icon="lock-closed" label={t('common:member')} />
      </Row>
      {features.map(({ icon, text }) => (
        <Row key={icon} gap="md">
          <IconTile icon={icon} size={32} />
          <Text>{text}</Text>
        </Row>
      ))}
      <Button
        label={t('locked.action')}
        variant="soft"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Card>
  );
}
