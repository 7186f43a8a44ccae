import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useUploadQuery } from '@/data/uploads';

import { LinesPreview } from './LinesPreview';
import { SceneList } from './SceneList';
import { UploadActions } from './UploadActions';
import { UploadOverview } from './UploadOverview';
import { UploadPrimaryAction } from './UploadPrimaryAction';

interface Props {
  uploadId: string;
  onDeleted?(): void;
}

export function UploadDetail({ uploadId, onDeleted }: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const uploadQuery = useUploadQuery(uploadId);
  return (
    <Screen
      title={t('detail.title')}
      onRefresh={uploadQuery.refetch}
      footer={uploadQuery.data && <UploadPrimaryAction upload={uploadQuery.data} />}
    >
      <QueryView query={uploadQuery} skeleton={<SkeletonList heights={[116, 180, 128]} />}>
        {(upload) => (
          <>
            <UploadOverview upload={upload} />
            <UploadActions upload={upload} onDeleted={onDeleted} />
            {upload.outputs.length > 1 && <SceneList outputs={upload.outputs} />}
            {upload.type !== 'picturebook' && <LinesPreview upload={upload} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
