import type { Upload } from '@cuebird/domain/uploads/upload';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { CONTENT_WIDTHS, SPACING } from '@/theme/tokens';

import { LinesEditor } from '../lines/LinesEditor';
import {
  createWholeSegment,
  listOutputSegments,
  type MediaSegment,
} from '../lines/useSegmentPlayback';
import { DetailsStep } from './DetailsStep';
import { DiscardGuard } from './DiscardGuard';
import { FormSummary } from './FormSummary';
import { PagesEditor } from './PagesEditor';
import {
  DETAIL_FIELDS,
  uploadFormSchema,
  type FormStep,
  type UploadFormValues,
} from './uploadFormValues';
import { useSubmitUpload } from './useSubmitUpload';

interface Props {
  initialValues: UploadFormValues;
  initialStep?: FormStep;
  existingUpload?: Upload;
}

export function UploadForm({
  initialValues,
  initialStep = 'details',
  existingUpload,
}: Props): ReactElement {
  const { t } = useTranslation('uploads');
  const { api } = useAccount();
  const { isSplit } = useLayout();
  const navigation = useNavigation();
  const [step, setStep] = useState(initialStep);
  const form = useForm({
    resolver: zodResolver(uploadFormSchema),
    defaultValues: initialValues,
    mode: 'onChange',
  });
  const [type, media] = useWatch({ control: form.control, name: ['type', 'media'] });
  const submission = useSubmitUpload(existingUpload);
  const savedUploadId = submission.data?.id;
  const { needsFiles } = initialValues;
  const isBook = type === 'picturebook';
  const secondStepName = isBook ? 'pages' : 'lines';

  // Leaving waits for the render that has switched the discard guard off.
  useEffect(() => {
    if (savedUploadId === undefined) return;
    if (needsFiles)
      navigation.dispatch(StackActions.popTo('CreationCenter', { selectedId: savedUploadId }));
    else navigation.goBack();
  }, [savedUploadId, needsFiles, navigation]);

  async function continueToLines(): Promise<void> {
    if (await form.trigger(DETAIL_FIELDS)) setStep('lines');
  }

  const submitForm = form.handleSubmit(
    (values) => submission.mutate(values),
    (errors) => setStep(DETAIL_FIELDS.some((name) => errors[name]) ? 'details' : 'lines'),
  );

  function listSegments(): MediaSegment[] {
    if (media) return [createWholeSegment(media.uri)];
    return existingUpload ? listOutputSegments(api, existingUpload) : [];
  }

  const stepBack = needsFiles && step === 'lines' ? () => setStep('details') : undefined;
  const hasTwoColumns = !isBook && (step === 'details' || listSegments().length > 0);
  const coverUrl = needsFiles ? null : existingUpload?.coverUrl;
  return (
    <FormProvider {...form}>
      <Screen
        key={step}
        title={t(step === 'details' ? `types.${type}.create` : `form.steps.${secondStepName}`)}
        headerKind={stepBack ? 'back' : 'close'}
        onLeave={stepBack}
        headerCenter={
          !needsFiles && (
            <Column style={styles.tabs}>
              <SegmentedControl<FormStep>
                options={[
                  { value: 'details', label: t('form.tabs.details') },
                  { value: 'lines', label: t(`form.tabs.${secondStepName}`) },
                ]}
                value={step}
                onChange={setStep}
              />
            </Column>
          )
        }
        headerRight={
          needsFiles && (
            <Text variant="caption" weight="semibold" color="muted" style={styles.step}>
              {t('form.step', { number: step === 'details' ? 1 : 2 })}
            </Text>
          )
        }
        contentWidth={isSplit && hasTwoColumns ? 'wide' : 'regular'}
        isScrollable={step === 'details' || isBook}
        footer={
          <Column gap="sm" style={styles.footer}>
            <FormSummary step={step} submitError={submission.error} />
            {needsFiles && step === 'details' ? (
              <Button label={t(`form.steps.${secondStepName}`)} onPress={continueToLines} />
            ) : (
              <Button
                label={t(needsFiles ? 'form.upload' : 'form.save')}
                icon={needsFiles ? 'cloud-upload' : undefined}
                isDisabled={!needsFiles && !form.formState.isDirty}
                isLoading={submission.isPending}
                onPress={submitForm}
              />
            )}
          </Column>
        }
      >
        {step === 'details' && (
          <DetailsStep currentCoverUri={coverUrl ? api.resolveUrl(coverUrl) : null} />
        )}
        {step === 'lines' && (isBook ? <PagesEditor /> : <LinesEditor segments={listSegments()} />)}
      </Screen>
      <DiscardGuard
        isActive={form.formState.isDirty && savedUploadId === undefined}
        onStepBack={stepBack}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  tabs: { width: '100%', maxWidth: 360, alignSelf: 'center', paddingVertical: SPACING.sm },
  step: { paddingRight: SPACING.md },
  footer: { width: '100%', maxWidth: CONTENT_WIDTHS.narrow, alignSelf: 'center' },
});
