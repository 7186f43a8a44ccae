import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import PQueue from 'p-queue';
import { Platform } from 'react-native';

const CHANNEL_ID = 'study-reminders';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

/** Shows local notifications. No push service is involved. */
export interface ReminderScheduler {
  /** channelName is what Android's settings call these notifications. */
  requestPermission(channelName: string): Promise<boolean>;
  replaceReminders(reminders: Reminder[]): Promise<void>;
}

// Two replacements that overlap would leave the reminders of both scheduled.
const replacementQueue = new PQueue({ concurrency: 1 });

export const nativeReminderScheduler: ReminderScheduler = {
  async requestPermission(channelName) {
    // Android 13 shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      const channel = { name: channelName, importance: AndroidImportance.DEFAULT };
      await setNotificationChannelAsync(CHANNEL_ID, channel);
    }
    return (await requestPermissionsAsync()).granted;
  },
  replaceReminders: (reminders) =>
    replacementQueue.add(async () => {
      await cancelAllScheduledNotificationsAsync();
      for (const { date, ...content } of reminders) {
        await scheduleNotificationAsync({
          content: { ...content, sound: true },
          trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
        });
      }
    }),
};
