import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/tokens';

const BENEFITS = [
  { name: 'scoring', isFree: true },
  { name: 'learning', isFree: true },
  { name: 'overall', isFree: true },
  { name: 'detail', isFree: false },
  { name: 'intonation', isFree: false },
  { name: 'content', isFree: false },
  { name: 'exposure', isFree: false },
] as const;
// The two headings must fit their fixed columns.
const MAX_HEADING_SCALE = 1.2;

export function BenefitTable(): ReactElement {
  const { t } = useTranslation(['membership', 'common']);
  const heading = {
    variant: 'caption',
    weight: 'semibold',
    maxFontSizeMultiplier: MAX_HEADING_SCALE,
  } as const;
  return (
    <ListCard>
      <Row style={styles.row}>
        <Text variant="label" color="muted" style={styles.name}>
          {t('comparison.title')}
        </Text>
        <Column style={styles.freeCell}>
          <Text {...heading} color="muted">
            {t('comparison.free')}
          </Text>
        </Column>
        <Column style={styles.memberCell}>
          <Text {...heading} color="primary">
            {t('common:member')}
          </Text>
        </Column>
      </Row>
      {BENEFITS.map(({ name, isFree }) => (
        <Row
          key={name}
          accessible
          role="group"
          aria-label={`${t(`benefits.${name}`)}: ${t(isFree ? 'comparison.forEveryone' : 'comparison.membersOnly')}`}
          style={styles.row}
        >
          <Text weight={isFree ? 'regular' : 'semibold'} style={styles.name}>
            {t(`benefits.${name}`)}
          </Text>
          <Column style={styles.freeCell}>
            <Icon name={isFree ? 'checkmark' : 'remove'} color={isFree ? 'muted' : 'faint'} />
          </Column>
          <Column style={styles.memberCell}>
            <Icon name="checkmark-circle" color="primary" size={24} />
          </Column>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 46, paddingVertical: SPACING.xs },
  name: { flex: 1 },
  freeCell: { width: 44, alignItems: 'center' },
  memberCell: { width: 68, alignItems: 'center' },
});
