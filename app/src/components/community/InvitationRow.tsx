import type { ClipSummary } from '@cuebird/domain/clips/clip';
import type { LearnerSummary } from '@cuebird/domain/community/learners';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClipCover } from '@/components/clips/ClipCover';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { TintName } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import {
  useIsItemSelected,
  useOpenCommunityItem,
  type CommunityItem,
} from './useOpenCommunityItem';

interface Props {
  item: CommunityItem;
  clip: ClipSummary;
  otherLearner: LearnerSummary | null;
  subtitle: string;
  status: { label: string; tint: TintName };
}

/** A contest or a joint dub in a list. */
export function InvitationRow({ item, clip, otherLearner, subtitle, status }: Props): ReactElement {
  const openItem = useOpenCommunityItem();
  return (
    <Card
      label={[clip.title, subtitle, status.label].join(', ')}
      isSelected={useIsItemSelected(item.id)}
      style={styles.card}
      onPress={() => openItem(item)}
    >
      <ClipCover clip={clip} variant="thumbnail" width={104} aspectRatio={4 / 3} />
      <Column fill gap="xs">
        <Text variant="row" numberOfLines={1}>
          {clip.title}
        </Text>
        <Row gap="xs">
          <Avatar avatarId={otherLearner?.avatarId ?? null} size={20} />
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        </Row>
        <Row>
          <Badge {...status} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm + 2 },
});
