import type { ClipSummary } from '@cuebird/domain/clips/clip';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/tokens';

import { TranslatedTitle } from './TranslatedTitle';
import { useClipEyebrow } from './useClipEyebrow';

export function ClipHeading({ clip }: { clip: ClipSummary }): ReactElement {
  const navigation = useNavigation();
  const eyebrow = useClipEyebrow(clip);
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
      <TranslatedTitle title={clip.title} translations={clip.titleTranslations} />
    </Column>
  );
}
