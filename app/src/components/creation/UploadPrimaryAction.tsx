import { editUploadEndpoint } from '@cuebird/domain/uploads/endpoints';
import type { Upload } from '@cuebird/domain/uploads/upload';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useEndpointMutation } from '@/data/endpointHooks';
import { UPLOAD_ENDPOINTS } from '@/data/uploads';

/** Using the upload once it is ready, or the step that corrects its failure. */
export function UploadPrimaryAction({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation('uploads');
  const navigation = useNavigation();
  const retryMutation = useEndpointMutation(editUploadEndpoint, { invalidates: UPLOAD_ENDPOINTS });
  const { id: uploadId, type, failure } = upload;

  function openOutput(): void {
    const outputId = upload.outputs[0].id;
    if (type === 'audio') {
      navigation.navigate('Player', { episodeId: outputId });
    } else if (type === 'short' && upload.state === 'approved') {
      navigation.navigate('Feed', { clipId: outputId });
    } else {
      navigation.navigate('ClipDetail', { clipId: outputId });
    }
  }

  switch (failure?.code) {
    case undefined:
      return (
        <Button
          label={t(`types.${type}.use`)}
          icon={type === 'audio' || type === 'short' ? 'play' : 'mic'}
          isDisabled={upload.outputs.length === 0}
          onPress={openOutput}
        />
      );
    case 'processingError':
      return (
        <Button
          label={t('detail.retry')}
          icon="refresh"
          isLoading={retryMutation.isPending}
          onPress={() => retryMutation.mutate({ params: { id: uploadId }, body: upload })}
        />
      );
    case 'linesPastEnd':
    case 'linesNotPronounceable':
      return (
        <Button
          label={t('detail.fixLines')}
          icon="create"
          onPress={() => navigation.navigate('EditUpload', { uploadId, step: 'lines' })}
        />
      );
    default:
      return (
        <Button
          label={t('detail.chooseAnotherFile')}
          icon="folder-open"
          onPress={() => navigation.navigate('EditUpload', { uploadId, step: 'files' })}
        />
      );
  }
}
