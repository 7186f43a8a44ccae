import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { DetailPaneContext } from './SplitView';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /** `large` is the left-aligned title of a tab; the others name the leading button. */
  headerKind?: 'back' | 'close' | 'large';
  /** The small uppercase label above a large title. */
  eyebrow?: string;
  /** Replaces the title, for example with a progress bar. */
  headerCenter?: ReactNode;
  headerRight?: ReactNode;
  /** Replaces going back. */
  onLeave?(): void;
}

interface Props extends ScreenHeaderProps {
  /** Aligns a large title or headerCenter with the content. A plain bar spans the screen. */
  columnStyle?: StyleProp<ViewStyle>;
}

export function ScreenHeader({
  title,
  headerKind = 'back',
  eyebrow,
  headerCenter,
  headerRight,
  onLeave,
  columnStyle,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInDetailPane = use(DetailPaneContext);

  if (headerKind === 'large' || (isInDetailPane && !onLeave)) {
    return (
      <Row gap="sm" style={[styles.largeHeader, columnStyle]}>
        <Column fill>
          {eyebrow ? (
            <Text variant="label" color="accent" numberOfLines={1}>
              {eyebrow}
            </Text>
          ) : null}
          {title ? (
            <Text role="heading" variant="title" numberOfLines={1}>
              {title}
            </Text>
          ) : null}
        </Column>
        {headerRight}
      </Row>
    );
  }
  const sideStyle = headerCenter ? styles.side : [styles.side, styles.balancedSide];
  return (
    <Row gap="xs" style={[styles.header, headerCenter ? columnStyle : null]}>
      <Row style={sideStyle}>
        <IconButton
          label={t(headerKind)}
          icon={headerKind === 'back' ? 'chevron-back' : 'close'}
          onPress={onLeave ?? navigation.goBack}
        />
      </Row>
      {headerCenter ? <Column fill>{headerCenter}</Column> : null}
      {title && !headerCenter ? (
        <Text role="heading" variant="row" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      ) : null}
      <Row gap="xs" justify="flex-end" style={sideStyle}>
        {headerRight}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  largeHeader: { minHeight: 64, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  header: { minHeight: 52, paddingHorizontal: SPACING.sm },
  side: { minWidth: MIN_TOUCH_SIZE },
  balancedSide: { flexGrow: 1 },
  title: { fontSize: 17 },
});
