import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { Text } from '@/components/ui/Text';
import { useTheme, type TintName } from '@/theme/theme';

/** The font size as a share of the tile, by the width of the text in Latin letters. */
const FONT_SCALES = [0.5, 0.5, 0.44, 0.36, 0.3, 0.26, 0.22];

interface Props {
  text: string;
  size?: number;
  tint?: TintName;
  isSolid?: boolean;
}

/** The letters, sound or pattern that a lesson teaches, on a rounded square. */
export function LessonBadge({ text, size = 48, tint = 'primary', isSolid }: Props): ReactElement {
  const { colors, tints } = useTheme();
  const textWidth = text.replace(/[\u3000-\u9fff]/g, 'xx').length;
  const fontSize = size * FONT_SCALES[Math.min(textWidth, FONT_SCALES.length - 1)];
  const backgroundColor = isSolid ? tints[tint].solid : tints[tint].soft;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size * 0.26, backgroundColor }}
    >
      <Text
        weight="bold"
        allowFontScaling={false}
        numberOfLines={1}
        style={{
          fontSize,
          lineHeight: fontSize * 1.35,
          color: isSolid ? colors.onPrimary : tints[tint].text,
        }}
      >
        {text}
      </Text>
    </Column>
  );
}
