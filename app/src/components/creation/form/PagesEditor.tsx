import { MAX_PAGE_COUNT } from '@cuebird/domain/uploads/limits';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAccount } from '@/hooks/useAccount';
import { describeErrorCode } from '@/i18n/describeError';
import { showErrorToast, showToast } from '@/services/toasts';
import { pickImages } from '@/services/uploads/pickFiles';

import { PageCard } from './PageCard';
import type { UploadFormValues } from './uploadFormValues';

export function PagesEditor(): ReactElement {
  const { t } = useTranslation(['uploads', 'common']);
  const { fileStore } = useAccount().services;
  const { control, getValues, clearErrors } = useFormContext<UploadFormValues>();
  const { fields, append, insert, remove, swap } = useFieldArray({ control, name: 'pages' });
  const freePageCount = MAX_PAGE_COUNT - fields.length;

  const pickMutation = useMutation({
    mutationFn: () => pickImages(fileStore, freePageCount),
    onError: showErrorToast,
    onSuccess(images) {
      // Older Android pickers ignore the selection limit.
      if (images.length > freePageCount) showToast({ message: describeErrorCode('tooManyPages') });
      const pages = images
        .slice(0, freePageCount)
        .map((image) => ({ image, text: '', translation: '' }));
      append(pages, { shouldFocus: false });
      clearErrors('lines');
    },
  });

  function removePage(index: number): void {
    const page = getValues(`pages.${index}`);
    remove(index);
    clearErrors('lines');
    showToast({
      message: t('pages.removed'),
      action: {
        label: t('common:undo'),
        onPress: () => insert(index, page, { shouldFocus: false }),
      },
    });
  }

  const addAction = {
    label: t('pages.add'),
    icon: 'images-outline',
    variant: 'soft',
    isLoading: pickMutation.isPending,
    onPress: pickMutation.mutate,
  } as const;
  if (fields.length === 0) {
    return (
      <EmptyState
        pose="reading"
        title={t('pages.emptyTitle')}
        message={t('pages.emptyMessage')}
        action={addAction}
      />
    );
  }
  return (
    <>
      {fields.map((field, index) => (
        <PageCard
          key={field.id}
          index={index}
          onMoveUp={index > 0 ? () => swap(index, index - 1) : undefined}
          onMoveDown={index < fields.length - 1 ? () => swap(index, index + 1) : undefined}
          onRemove={() => removePage(index)}
        />
      ))}
      {getValues('needsFiles') && freePageCount > 0 && <Button {...addAction} />}
    </>
  );
}
