import { profileFieldsSchema, type ProfileFields } from '@cuebird/domain/accounts/profile';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AvatarPicker } from '@/components/account/AvatarPicker';
import { GoalPicker } from '@/components/account/GoalPicker';
import { IdentityPicker } from '@/components/account/IdentityPicker';
import { LanguagePicker } from '@/components/account/LanguagePicker';
import { NameField } from '@/components/account/NameField';
import { DiscardGuard } from '@/components/creation/form/DiscardGuard';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Grid } from '@/components/ui/Grid';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useProfile, useUpdateProfileMutation } from '@/data/profile';
import { useLayout } from '@/hooks/useLayout';
import { showToast } from '@/services/toasts';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation(['me', 'common']);
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const profile = useProfile();
  const updateProfile = useUpdateProfileMutation();
  const { control, formState, handleSubmit, reset } = useForm<ProfileFields>({
    resolver: zodResolver(profileFieldsSchema),
    values: pick(profile, profileFieldsSchema.keyof().options),
  });

  const isSaved = updateProfile.isSuccess;

  // Leaving waits for the render that has switched the discard guard off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [navigation, isSaved]);

  const saveProfile = handleSubmit((body) =>
    updateProfile.mutate(
      { body },
      {
        onSuccess() {
          reset(body);
          showToast({ message: t('profile.saved') });
        },
      },
    ),
  );

  return (
    <Screen
      title={t('editProfile')}
      footer={
        <Button
          label={t('common:save')}
          isDisabled={!formState.isDirty}
          isLoading={updateProfile.isPending}
          onPress={saveProfile}
        />
      }
    >
      <Grid columnCount={isTablet ? 2 : 1} gap="lg">
        <Column gap="md">
          <Controller
            control={control}
            name="displayName"
            render={({ field, fieldState }) => (
              <NameField
                ref={field.ref}
                hint={t('profile.nameHint')}
                error={fieldState.error && t('profile.nameInvalid')}
                value={field.value}
                onChangeText={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="avatarId"
            render={({ field }) => <AvatarPicker value={field.value} onChange={field.onChange} />}
          />
        </Column>
        <Column gap="md">
          <SectionHeader title={t('profile.language')} />
          <Text color="muted">{t('profile.languageHint')}</Text>
          <Controller
            control={control}
            name="learnLang"
            render={({ field }) => <LanguagePicker value={field.value} onChange={field.onChange} />}
          />
        </Column>
        <Column gap="md">
          <SectionHeader title={t('profile.identity')} />
          <Controller
            control={control}
            name="identity"
            render={({ field }) => <IdentityPicker value={field.value} onChange={field.onChange} />}
          />
        </Column>
        <Column gap="md">
          <SectionHeader title={t('profile.goal')} />
          <Controller
            control={control}
            name="goal"
            render={({ field }) => <GoalPicker value={field.value} onChange={field.onChange} />}
          />
        </Column>
      </Grid>
      <DiscardGuard isActive={formState.isDirty && !isSaved} />
    </Screen>
  );
}
