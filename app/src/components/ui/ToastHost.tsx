import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/services/toasts';
import { createStylesHook } from '@/theme/theme';
import { CONTENT_WIDTHS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5_000;
// Below the header and far from the footer, so that a toast covers no primary control.
const HEADER_CLEARANCE = 60;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View style={[styles.container, { top: insets.top + HEADER_CLEARANCE }]}>
      <Row role="status" gap="lg" style={styles.toast}>
        <Text color="page" weight="medium" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text color="soft" weight="bold">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: CONTENT_WIDTHS.narrow,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
