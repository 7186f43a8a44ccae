import { identity } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Slider } from '@/components/ui/Slider';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAccount, useAccountStore } from '@/hooks/useAccount';
import { useFormat } from '@/i18n/useFormat';
import { showErrorToast } from '@/services/toasts';
import { studySettingsStore } from '@/storage/studySettingsStore';

const MIN_MINUTE_OF_DAY = 5 * 60;
const MAX_MINUTE_OF_DAY = 23 * 60;
const STEP_MINUTES = 15;

export function ReminderSetting(): ReactElement {
  const { t } = useTranslation(['studyPlan', 'common']);
  const { language } = useFormat();
  const account = useAccount();
  const { isReminderOn, reminderMinuteOfDay } = useAccountStore(studySettingsStore, identity);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [draftMinute, setDraftMinute] = useState<number | null>(null);
  const settingsStore = account.getStore(studySettingsStore);
  const { reminderScheduler, openSystemSettings } = account.services;

  const formatTime = (minuteOfDay: number): string =>
    new Date(minuteOfDay * 60_000).toLocaleTimeString(language, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone: 'UTC',
    });

  async function switchReminder(isOn: boolean): Promise<void> {
    const isGranted = isOn && (await reminderScheduler.requestPermission(t('reminder.title')));
    setIsPermissionDenied(isOn && !isGranted);
    settingsStore.setState({ isReminderOn: isGranted });
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="notifications-outline"
          tint="amber"
          title={t('reminder.title')}
          subtitle={t('reminder.hint')}
          isOn={isReminderOn}
          onChange={(isOn) => switchReminder(isOn).catch(showErrorToast)}
        />
        {isReminderOn && (
          <ListRow
            icon="time-outline"
            tint="amber"
            title={t('reminder.time')}
            value={formatTime(reminderMinuteOfDay)}
            onPress={() => setDraftMinute(reminderMinuteOfDay)}
          />
        )}
      </ListCard>
      {isPermissionDenied && (
        <Notice
          tint="fair"
          icon="notifications-off-outline"
          message={t('reminder.denied')}
          action={{
            label: t('reminder.openSettings'),
            onPress: () => openSystemSettings().catch(showErrorToast),
          }}
        />
      )}
      {draftMinute !== null && (
        <Sheet isVisible title={t('reminder.time')} onClose={() => setDraftMinute(null)}>
          <Row justify="space-between">
            <IconButton
              label={t('reminder.earlier')}
              icon="remove"
              variant="soft"
              isDisabled={draftMinute <= MIN_MINUTE_OF_DAY}
              onPress={() => setDraftMinute(draftMinute - STEP_MINUTES)}
            />
            <Text variant="title" isTabular aria-live="polite">
              {formatTime(draftMinute)}
            </Text>
            <IconButton
              label={t('reminder.later')}
              icon="add"
              variant="soft"
              isDisabled={draftMinute >= MAX_MINUTE_OF_DAY}
              onPress={() => setDraftMinute(draftMinute + STEP_MINUTES)}
            />
          </Row>
          <Slider
            label={t('reminder.time')}
            value={draftMinute}
            min={MIN_MINUTE_OF_DAY}
            max={MAX_MINUTE_OF_DAY}
            step={STEP_MINUTES}
            formatValue={formatTime}
            onChange={setDraftMinute}
          />
          <Button
            label={t('common:save')}
            onPress={() => {
              settingsStore.setState({ reminderMinuteOfDay: draftMinute });
              setDraftMinute(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
