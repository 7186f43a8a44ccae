import { deleteUploadEndpoint, getUploadEndpoint } from '@cuebird/domain/uploads/endpoints';
import type { Upload } from '@cuebird/domain/uploads/upload';
import { useNavigation } from '@react-navigation/native';
import { without } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { useEndpointMutation } from '@/data/endpointHooks';
import { UPLOAD_ENDPOINTS } from '@/data/uploads';
import { useAccount } from '@/hooks/useAccount';
import { showToast } from '@/services/toasts';
import { createTransferQueue } from '@/services/uploads/transferQueue';

interface Props {
  upload: Upload;
  onDeleted?(): void;
}

export function UploadActions({ upload, onDeleted }: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const account = useAccount();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = upload.state === 'uploading' ? 'cancel' : 'delete';
  const deleteMutation = useEndpointMutation(deleteUploadEndpoint, {
    invalidates: without(UPLOAD_ENDPOINTS, getUploadEndpoint),
    async onSuccess() {
      setIsConfirming(false);
      showToast({ message: t(`${removal}.done`) });
      onDeleted?.();
      await account.getService(createTransferQueue).removeTransfer(upload.id);
    },
  });

  return (
    <>
      <ListCard>
        <ListRow
          icon="create-outline"
          title={t('detail.edit')}
          subtitle={t('detail.editHint')}
          onPress={() => navigation.navigate('EditUpload', { uploadId: upload.id })}
        />
        <ListRow
          icon="trash-outline"
          tint="weak"
          titleColor="weak"
          title={t(`${removal}.action`)}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`${removal}.title`)}
        message={t(`${removal}.message`)}
        confirmLabel={t(`${removal}.action`)}
        cancelLabel={t('detail.keep')}
        isLoading={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate({ params: { id: upload.id } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
