import type { ClipSummary } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClipCover } from '@/components/clips/ClipCover';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/useFormat';
import { SPACING } from '@/theme/tokens';

interface Props {
  clip: ClipSummary;
  eyebrow: string;
  caption: string;
  /** From 0 to 1. */
  progress: number;
  icon: IconName;
  onPress(): void;
}

export function ProgressCard({
  clip,
  eyebrow,
  caption,
  progress,
  icon,
  onPress,
}: Props): ReactElement {
  const translatedTitle = useFormat().selectTranslation(clip.titleTranslations);
  return (
    <Card label={`${eyebrow}: ${clip.title}, ${caption}`} onPress={onPress} style={styles.card}>
      <Row gap="md">
        <ClipCover clip={clip} variant="thumbnail" width={96} aspectRatio={4 / 3} />
        <Column fill gap="xs">
          <Column>
            <Text variant="label" color="accent">
              {eyebrow}
            </Text>
            <Text variant="row" numberOfLines={1}>
              {clip.title}
            </Text>
            {translatedTitle ? (
              <Text variant="caption" numberOfLines={1}>
                {translatedTitle}
              </Text>
            ) : null}
            <Text variant="caption" color="muted" numberOfLines={1}>
              {caption}
            </Text>
          </Column>
          <ProgressBar label={caption} progress={progress} height={5} />
        </Column>
        <IconTile icon={icon} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md },
});
