import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  onSeeAll?(): void;
}

export function SectionHeader({ title, onSeeAll }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="md" justify="space-between" style={styles.header}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {onSeeAll && (
        <Touchable
          label={`${t('seeAll')}: ${title}`}
          onPress={() => onSeeAll()}
          style={styles.link}
        >
          <Text weight="semibold" color="primary">
            {t('seeAll')}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs },
  link: { minHeight: MIN_TOUCH_SIZE, marginVertical: -SPACING.md, justifyContent: 'center' },
});
