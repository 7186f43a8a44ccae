import type { CoverColor, WordBookGroup, WordBookInfo } from '@cuebird/domain/word-books/wordBook';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Hue } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';

export const COVER_ASPECT_RATIO = 0.77;
/** A longer label is set smaller, so that it keeps within the cover. */
const FULL_SIZE_LABEL_LENGTH = 5;

const COVER_HUES: Record<CoverColor, Hue> = {
  indigo: 'indigo',
  teal: 'teal',
  rose: 'rose',
  blue: 'blue',
  plum: 'purple',
  amber: 'amber',
};

const GROUP_ICONS: Record<WordBookGroup, IconName> = {
  everyday: 'chatbubbles-outline',
  levels: 'language-outline',
  university: 'school-outline',
  abroad: 'globe-outline',
  career: 'briefcase-outline',
  school: 'pencil-outline',
  imported: 'library-outline',
};

interface Props {
  book: WordBookInfo;
  width: number;
}

/** A picture of the book. Its parent names the book for screen readers. */
export function BookCover({ book, width }: Props): ReactElement {
  const hue = COVER_HUES[book.coverColor];
  const tint = useTheme().tints[hue];
  const fontSize = width * 0.2 * Math.min(1, FULL_SIZE_LABEL_LENGTH / book.coverLabel.length);
  const shape = {
    width,
    height: width / COVER_ASPECT_RATIO,
    borderRadius: width * 0.05,
    borderTopRightRadius: width * 0.13,
    borderBottomRightRadius: width * 0.13,
  };
  return (
    <View aria-hidden style={[styles.cover, shape, { backgroundColor: tint.soft }]}>
      <View style={{ width: Math.max(4, width * 0.07), backgroundColor: tint.solid }} />
      <View style={[styles.face, { gap: width * 0.06 }]}>
        <Icon name={GROUP_ICONS[book.group]} tint={hue} size={width * 0.44} />
        <Text
          weight="extrabold"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ color: tint.text, fontSize, lineHeight: fontSize * 1.3 }}
        >
          {book.coverLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', overflow: 'hidden' },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
