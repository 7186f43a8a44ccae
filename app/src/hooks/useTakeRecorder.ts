import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore, type StoreApi } from 'zustand';

import { restorePlaybackMode } from '@/services/audio/audioModes';
import type { RecordingPlan, RecordingState } from '@/services/recording/recordingState';
import {
  createTakeRecorder,
  RECORDING_OPTIONS,
  type RecordingCues,
} from '@/services/recording/takeRecorder';
import { showToast } from '@/services/toasts';

import { useIsScreenActive } from './useIsScreenActive';

export interface Recorder {
  store: StoreApi<RecordingState>;
  /** True from a denied request until the prompt is dismissed or the permission is granted. */
  isPermissionPromptVisible: boolean;
  dismissPermissionPrompt(): void;
  requestPermission(): Promise<boolean>;
  /** Resolves to the recorded file's URI, or to null if there is no take to keep. */
  recordTake(plan: RecordingPlan, cues?: RecordingCues): Promise<string | null>;
  stopRecording(): void;
}

export function useTakeRecorder(): Recorder {
  const { t } = useTranslation('studio');
  const [takeRecorder] = useState(createTakeRecorder);
  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS, takeRecorder.handleStatus);
  const [isPermissionPromptVisible, setIsPermissionPromptVisible] = useState(false);
  const isScreenActive = useIsScreenActive();
  const usesRecordingModeRef = useRef(false);

  const requestPermission = useCallback(async () => {
    // On Android each request pauses the activity, even when the permission is already granted.
    const isGranted =
      (await getRecordingPermissionsAsync()).granted ||
      (await requestRecordingPermissionsAsync()).granted;
    setIsPermissionPromptVisible(!isGranted);
    return isGranted;
  }, []);

  useEffect(() => {
    if (!isScreenActive || !isPermissionPromptVisible) return;
    // The learner may be returning from Settings.
    void getRecordingPermissionsAsync().then(
      ({ granted }) => granted && setIsPermissionPromptVisible(false),
    );
  }, [isScreenActive, isPermissionPromptVisible]);

  useEffect(() => {
    if (!isScreenActive) return undefined;
    return () => {
      takeRecorder.dispatch({ type: 'interrupted' });
      // The recording mode keeps Bluetooth headphones at call quality.
      if (usesRecordingModeRef.current) restorePlaybackMode();
      usesRecordingModeRef.current = false;
    };
  }, [isScreenActive, takeRecorder]);

  return {
    store: takeRecorder.store,
    isPermissionPromptVisible,
    dismissPermissionPrompt: () => setIsPermissionPromptVisible(false),
    requestPermission,
    stopRecording: () => takeRecorder.dispatch({ type: 'stopPressed' }),
    async recordTake(plan, cues) {
      if (!(await requestPermission())) return null;
      usesRecordingModeRef.current = true;
      try {
        return await takeRecorder.recordTake(nativeRecorder, plan, cues);
      } catch (error) {
        // Leaving the screen releases the native recorder, whose calls then throw.
        if (!usesRecordingModeRef.current) return null;
        console.warn('recordTake failed', error);
        showToast({ message: t('recordingFailed') });
        return null;
      }
    },
  };
}

export function useRecordingState<Selection>(
  recorder: Recorder,
  select: (state: RecordingState) => Selection,
): Selection {
  return useStore(recorder.store, select);
}

export function useIsRecording(recorder: Recorder): boolean {
  return useRecordingState(recorder, (state) => state.phase !== 'idle');
}
