import { clipSummarySchema, type Clip, type Line } from '@cuebird/domain/clips/clip';
import { selectCurrentTakes, selectRoleLines, type Work } from '@cuebird/domain/works/work';
import { useStore } from 'zustand';

import { useRescoreTakeMutation } from '@/data/works';
import { createId } from '@/services/ids';
import {
  takeRecordedEvent,
  takeRestoredEvent,
  workFinishedEvent,
  workStartedEvent,
} from '@/services/sync/events/workEvents';
import { mergeDraftTakes, selectWorkEvents, type DraftTake } from '@/services/works/draftTakes';
import { getTakePath } from '@/services/works/workFiles';

import { useAccount } from './useAccount';
import { useNow } from './useNow';

export interface DraftSource {
  clip: Clip;
  workId: string;
  speaker: string | null;
  /** Undefined until the server has the work. */
  work: Work | undefined;
}

export interface DraftEditor {
  roleLines: Line[];
  takes: DraftTake[];
  /** The take that counts, by lineIndex. */
  currentTakes: Map<number, DraftTake>;
  /** The error code of a change to this work that the server refused. */
  refusalCode: string | undefined;
  saveTake(lineIndex: number, recordedUri: string): Promise<void>;
  restoreTake(take: DraftTake): void;
  retryScoring(take: DraftTake): void;
  finishWork(): void;
}

/** Edits a work through the outbox, so that every change is stored on the device first. */
export function useDraft({ clip, workId, speaker, work }: DraftSource): DraftEditor {
  const account = useAccount();
  const { outbox } = account;
  const rescoreTake = useRescoreTakeMutation();
  const outboxState = useStore(outbox.store);
  const workEvents = selectWorkEvents(outboxState, workId);
  const nowMs = useNow(workEvents.length > 0 ? 1_000 : 60_000);
  const takes = mergeDraftTakes(workId, work?.takes ?? [], outboxState, nowMs);
  const roleLines = selectRoleLines(clip.lines, speaker);

  return {
    roleLines,
    takes,
    currentTakes: selectCurrentTakes(takes),
    refusalCode: workEvents.find((event) => event.refusalCode !== null)?.refusalCode ?? undefined,
    async saveTake(lineIndex, recordedUri) {
      const take = { id: createId(), workId, lineIndex };
      await account.services.fileStore.moveFile(recordedUri, getTakePath(account, take));
      // The work starts with its first take, so that opening the Studio leaves no empty draft.
      if (!work && takes.length === 0) {
        outbox.addEvent(workStartedEvent, {
          workId,
          speaker,
          clip: clipSummarySchema.parse(clip),
          roleLineCount: roleLines.length,
        });
      }
      outbox.addEvent(takeRecordedEvent, take);
    },
    restoreTake: ({ id, lineIndex }) =>
      outbox.addEvent(takeRestoredEvent, { id, workId, lineIndex }),
    retryScoring(take) {
      outbox.retryPendingEvents();
      const isOnServer = take.audioUrl !== undefined;
      if (isOnServer) rescoreTake.mutate({ params: { id: take.id } });
    },
    finishWork: () => outbox.addEvent(workFinishedEvent, { workId }),
  };
}
