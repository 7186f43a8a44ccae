import type { Clip } from '@cuebird/domain/clips/clip';
import { isUnfinished } from '@cuebird/domain/works/work';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClipPlaceholder } from '@/components/clips/ClipPlaceholder';
import { MissingClipScreen } from '@/components/clips/MissingClipScreen';
import { ReportView } from '@/components/report/ReportView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { isNotFoundError } from '@/data/apiClient';
import { useClipQuery } from '@/data/clips';
import { useDrafts, useWorkQuery, type Draft } from '@/data/works';
import { usePendingEvents } from '@/hooks/usePendingEvents';
import type { RootParams, ScreenProps } from '@/navigation/routes';
import { createId } from '@/services/ids';
import { workStartedEvent } from '@/services/sync/events/workEvents';

import { Studio } from './Studio';

interface LoaderProps {
  clip: Clip;
  params: RootParams['Studio'];
  drafts: Draft[];
}

function chooseWork({ params, drafts }: LoaderProps): {
  workId: string;
  speaker: string | null;
  isNew: boolean;
} {
  const speaker = params.speaker ?? null;
  if (params.workId) {
    return {
      workId: params.workId,
      speaker: drafts.find(({ id }) => id === params.workId)?.speaker ?? speaker,
      isNew: false,
    };
  }
  const draft = drafts.find(
    (candidate) =>
      candidate.clip.id === params.clipId &&
      candidate.speaker === speaker &&
      candidate.partnerId === null,
  );
  return { workId: draft?.id ?? createId(), speaker, isNew: !draft };
}

/** Loads the work, which is not chosen again while the Studio is open. */
function WorkLoader(props: LoaderProps): ReactElement {
  const { clip, params } = props;
  const [{ workId, speaker, isNew }] = useState(() => chooseWork(props));
  const isStartUnsent = usePendingEvents(workStartedEvent).some(
    (event) => event.payload.workId === workId,
  );
  const isOnServer = !isNew && !isStartUnsent;
  const workQuery = useWorkQuery(workId, isOnServer);

  const work = workQuery.data;
  if (isOnServer && !work) return <ClipPlaceholder headerKind="close" query={workQuery} />;
  if (work && !isUnfinished(work)) return <ReportView workId={workId} />;
  return (
    <Studio
      source={{ clip, workId, work, speaker: work ? work.speaker : speaker }}
      initialLineIndex={params.lineIndex}
    />
  );
}

export function StudioScreen({
  route: { params },
  navigation,
}: ScreenProps<'Studio'>): ReactElement {
  const { t } = useTranslation('studio');
  const clipQuery = useClipQuery(params.clipId);
  const { drafts, isLoading } = useDrafts();
  const clip = clipQuery.data;

  if (isNotFoundError(clipQuery.error)) return <MissingClipScreen />;
  if (!clip || isLoading) return <ClipPlaceholder headerKind="close" query={clipQuery} />;
  if (!clip.mediaUrl) {
    const action = {
      label: t('locked.action'),
      onPress: () => navigation.navigate('Paywall', { clipId: clip.id }),
    };
    return (
      <Screen headerKind="close" title={clip.title}>
        <EmptyState title={t('locked.title')} message={t('locked.message')} action={action} />
      </Screen>
    );
  }
  return (
    <WorkLoader
      key={`${clip.id}/${params.speaker}/${params.workId}`}
      clip={clip}
      params={params}
      drafts={drafts}
    />
  );
}
