import type { Clip } from '@cuebird/domain/clips/clip';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClipCommunityButtons } from '@/components/community/ClipCommunityButtons';
import { Column } from '@/components/ui/Column';
import { useLayout } from '@/hooks/useLayout';
import { CONTENT_WIDTHS } from '@/theme/tokens';

import { DubButton } from './DubButton';

interface Props {
  clip: Clip;
  speaker: string | undefined;
  hasCommunityButtons: boolean;
}

/** The footer of Clip Detail: two rows on a phone, one on a tablet. */
export function ClipActions({ clip, speaker, hasCommunityButtons }: Props): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Column gap="sm" style={isTablet && styles.row}>
      <Column fill={isTablet}>
        <DubButton clip={clip} speaker={speaker} />
      </Column>
      {hasCommunityButtons && (
        <Column fill={isTablet} justify="center">
          <ClipCommunityButtons clip={clip} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row-reverse',
    alignSelf: 'flex-end',
    width: '100%',
    maxWidth: CONTENT_WIDTHS.regular,
  },
});
