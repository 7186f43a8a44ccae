import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

import { useClipEyebrow } from './useClipEyebrow';

export function ClipHeading({ clip }: { clip: ClipSummary }): ReactElement {
  const navigation = useNavigation();
  const eyebrow = useClipEyebrow(clip);
  const translatedTitle = useFormat().selectTranslation(clip.titleTranslations);
  const { series } = clip;
  const eyebrowText = (
    <Text variant="label" color="accent" numberOfLines={1}>
      {eyebrow}
    </Text>
  );
  return (
    <Column>
      {series ? (
        <Touchable
          role="link"
          label={eyebrow}
          hitSlop={SPACING.lg}
          onPress={() => navigation.navigate('Series', { seriesId: series.id }, { pop: true })}
        >
          <Row gap="xs">
            {eyebrowText}
            <Icon name="chevron-forward" color="accent" size={12} />
          </Row>
        </Touchable>
      ) : (
        eyebrowText
      )}
      <Row wrap align="baseline" style={styles.titles}>
        <Text role="heading" variant="headline" weight="extrabold">
          {clip.title}
        </Text>
        {translatedTitle ? <Text color="muted">{translatedTitle}</Text> : null}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ titles: { columnGap: SPACING.sm } });
