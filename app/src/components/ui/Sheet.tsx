import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme/theme';
import { CONTENT_WIDTHS, RADIUS, SPACING } from '@/theme/tokens';

import { Text } from './Text';
import { ToastHost } from './ToastHost';

const DISMISS_DISTANCE = 60;
const SLIDE_IN_DISTANCE = 120;

export interface SheetProps {
  isVisible: boolean;
  onClose(): void;
  title?: string;
  children: ReactNode;
}

function VisibleSheet({ onClose, title, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(SLIDE_IN_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  // iOS cannot present anything while a modal animates out, so the modal itself is not animated.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title ?? t('sheet')}
      onShow={() => offsetY.set(withTiming(0))}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
        >
          <Pressable
            role="button"
            aria-label={t('dismiss')}
            style={StyleSheet.absoluteFill}
            onPress={() => onClose()}
          />
          <Animated.View style={[styles.sheet, slideStyle]} onAccessibilityEscape={onClose}>
            <GestureDetector gesture={dragGesture}>
              <View style={styles.handleArea}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: Math.max(insets.bottom + SPACING.sm, SPACING.lg) },
              ]}
            >
              {title ? (
                <Text role="heading" variant="section">
                  {title}
                </Text>
              ) : null}
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost layer="sheet" offset={{ top: insets.top + SPACING.sm }} />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** A bottom sheet. Its content is mounted only while it is visible. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.isVisible ? <VisibleSheet {...props} /> : null;
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_WIDTHS.narrow,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handleArea: { alignItems: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  handle: { width: 48, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.faint },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
