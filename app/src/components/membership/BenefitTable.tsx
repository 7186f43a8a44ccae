import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/theme/tokens';

const BENEFITS = [
  { name: 'content', icon: 'film', tint: 'indigo', isFree: false },
  { name: 'detail', icon: 'analytics', tint: 'rose', isFree: false },
  { name: 'intonation', icon: 'musical-notes', tint: 'teal', isFree: false },
  { name: 'exposure', icon: 'rocket', tint: 'amber', isFree: false },
  { name: 'scoring', icon: 'mic', tint: 'neutral', isFree: true },
  { name: 'overall', icon: 'bulb', tint: 'neutral', isFree: true },
  { name: 'learning', icon: 'school', tint: 'neutral', isFree: true },
] as const;
// The two headings must fit their fixed columns.
const MAX_HEADING_SCALE = 1.2;

export function BenefitTable(): ReactElement {
  const { t } = useTranslation(['membership', 'common']);
  const { isTablet, isSplit } = useLayout();
  const isPortraitTablet = isTablet && !isSplit;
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
      {BENEFITS.map(({ name, icon, tint, isFree }) => (
        <Row
          key={name}
          accessible
          role="group"
          aria-label={`${t(`benefits.${name}`)}: ${t(isFree ? 'comparison.forEveryone' : 'comparison.membersOnly')}`}
          style={[styles.row, isPortraitTablet && styles.tallRow]}
        >
          <IconTile icon={icon} tint={tint} size={isPortraitTablet ? 48 : 30} />
          <Text
            weight={isFree ? 'regular' : 'semibold'}
            variant={isPortraitTablet ? 'section' : 'body'}
            style={[styles.name, styles.benefitName]}
          >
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
  tallRow: { minHeight: 84 },
  name: { flex: 1 },
  benefitName: { marginLeft: SPACING.md },
  freeCell: { width: 44, alignItems: 'center' },
  memberCell: { width: 68, alignItems: 'center' },
});
