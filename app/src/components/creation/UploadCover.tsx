import type { UploadSummary } from '@cuebird/domain/uploads/upload';
import type { ComponentProps, ReactElement } from 'react';

import { useAccount } from '@/hooks/useAccount';

import { Thumbnail } from './Thumbnail';
import { TYPE_APPEARANCES } from './uploadAppearance';

type Props = Pick<ComponentProps<typeof Thumbnail>, 'width' | 'aspectRatio' | 'iconSize'> & {
  upload: UploadSummary;
};

export function UploadCover({ upload, ...size }: Props): ReactElement {
  const { api } = useAccount();
  const uri = upload.coverUrl && api.resolveUrl(upload.coverUrl);
  return <Thumbnail uri={uri} {...TYPE_APPEARANCES[upload.type]} {...size} />;
}
