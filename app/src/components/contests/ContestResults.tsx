import type { Contest, ContestResult } from '@cuebird/domain/community/contests';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { MixPlayer } from '@/components/works/MixPlayer';
import { useProfile } from '@/data/profile';
import { SPACING } from '@/theme/tokens';

function findLineScore(result: ContestResult | undefined, lineIndex: number): number | undefined {
  return result?.lines.find(({ index }) => index === lineIndex)?.score;
}

function LineScore({
  score,
  rivalScore = -1,
}: {
  score?: number;
  rivalScore?: number;
}): ReactElement {
  const isHigher = score !== undefined && score > rivalScore;
  return (
    <Row justify="center" style={styles.score}>
      <Badge
        label={String(score ?? '–')}
        icon={isHigher ? 'caret-up' : undefined}
        tint={isHigher ? 'good' : 'neutral'}
      />
    </Row>
  );
}

/** Both entries to watch, and their scores line by line, with the viewer's on the left. */
export function ContestResults({ contest: { results, clip } }: { contest: Contest }): ReactElement {
  const { t } = useTranslation('community');
  const viewerId = useProfile().id;
  const [shownMixUrl, setShownMixUrl] = useState<string | null>(null);
  const ownResult = results.find(({ userId }) => userId === viewerId);
  const otherResult = results.find(({ userId }) => userId !== viewerId);

  function renderWatchButton(label: string, mixUrl: string | null = null): ReactElement {
    return (
      <Button
        fill
        label={label}
        icon="play"
        variant={mixUrl === shownMixUrl ? 'soft' : 'card'}
        isDisabled={!mixUrl}
        onPress={() => setShownMixUrl(mixUrl)}
      />
    );
  }

  return (
    <>
      <Row gap="sm" align="stretch">
        {renderWatchButton(t('contests.yourEntry'), ownResult?.mixUrl)}
        {renderWatchButton(t('contests.theirEntry'), otherResult?.mixUrl)}
      </Row>
      {shownMixUrl && <MixPlayer key={shownMixUrl} mixUrl={shownMixUrl} clip={clip} />}
      <ListCard>
        <Text role="heading" variant="row" align="center" style={styles.line}>
          {t('contests.lineByLine')}
        </Text>
        {results[0].lines.map(({ index, text }) => (
          <Row key={index} gap="sm" style={styles.line}>
            <LineScore
              score={findLineScore(ownResult, index)}
              rivalScore={findLineScore(otherResult, index)}
            />
            <Column fill>
              <Text align="center">{text}</Text>
            </Column>
            <LineScore
              score={findLineScore(otherResult, index)}
              rivalScore={findLineScore(ownResult, index)}
            />
          </Row>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.md },
  score: { minWidth: 62 },
});
