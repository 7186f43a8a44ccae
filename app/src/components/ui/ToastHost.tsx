import { sortBy } from 'es-toolkit';
import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

import { useToastStore } from '@/services/toasts';
import { SPACING } from '@/theme/tokens';

import { Row } from './Row';
import { ToastView } from './ToastView';

const LAYER_PRIORITIES = { app: 0, screen: 1, content: 2, sheet: 3 };

/** The mounted hosts, by priority and then by mount order. */
const useHostStore = create<{ hosts: { id: string; priority: number }[] }>(() => ({ hosts: [] }));

function registerHost(id: string, priority: number): () => void {
  useHostStore.setState(({ hosts }) => ({
    hosts: sortBy([...hosts, { id, priority }], ['priority']),
  }));
  return () =>
    useHostStore.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host.id !== id) }));
}

interface Props {
  layer: keyof typeof LAYER_PRIORITIES;
  /** The distance from an edge of the parent. */
  offset: { top: number } | { bottom: number };
}

/** A position for the toast. Only the latest host of the highest mounted layer shows it. */
export function ToastHost({ layer, offset }: Props): ReactElement | null {
  const id = useId();
  const toast = useToastStore((state) => state.toast);
  const isCurrentHost = useHostStore(({ hosts }) => hosts.at(-1)?.id === id);
  useEffect(() => registerHost(id, LAYER_PRIORITIES[layer]), [id, layer]);

  if (!toast || !isCurrentHost) return null;
  return (
    <Row justify="center" style={[styles.container, offset]}>
      <ToastView toast={toast} />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
