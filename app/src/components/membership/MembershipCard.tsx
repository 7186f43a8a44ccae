import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useMembershipQuery } from '@/data/membership';

import { useMembershipTexts } from './useMembershipTexts';

export function MembershipCard(props: { isSelected: boolean; onPress(): void }): ReactElement {
  const { t } = useTranslation('membership');
  const subscription = useMembershipQuery().data?.subscription ?? null;
  const { summary } = useMembershipTexts(subscription);
  const isInGrace = subscription?.state === 'grace';
  const tint = isInGrace ? 'red' : 'amber';
  return (
    <Card {...props} tint={tint} style={styles.card} label={`${t('title')}, ${summary}`}>
      <Row gap="lg">
        <Icon name={isInGrace ? 'alert-circle' : 'diamond'} tint={tint} size={30} />
        <Column fill>
          <Text variant="row">{t('title')}</Text>
          <Text variant="caption">{summary}</Text>
        </Column>
        <Icon name="chevron-forward" tint={tint} size={18} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
