import type { WorkSummary } from '@cuebird/domain/works/work';
import { StackActions, type StackActionType } from '@react-navigation/native';

/** Pushes a Studio, because a report can itself be shown on the Studio's route. */
export function createDubAgainAction({ clipId, speaker }: WorkSummary): StackActionType {
  return StackActions.push('Studio', { clipId, speaker: speaker ?? undefined });
}
