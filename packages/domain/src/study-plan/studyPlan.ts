import { z } from 'zod';

import type { Goal, Identity } from '../accounts/profile';
import { STUDY_MODULES } from '../activity/endpoints';
import type { CefrLevel } from '../languages';

export const MIN_DAILY_MINUTES = 20;
export const MAX_DAILY_MINUTES = 30;

export const studyPlanSchema = z.object({
  modules: z.array(z.enum(STUDY_MODULES)).min(1).max(STUDY_MODULES.length),
  dailyMinutes: z.int().min(MIN_DAILY_MINUTES).max(MAX_DAILY_MINUTES),
});
export type StudyPlan = z.infer<typeof studyPlanSchema>;

export const PRESET_IDS = ['firstSteps', 'foundations', 'speaking', 'exam'] as const;
export type PresetId = (typeof PRESET_IDS)[number];

export const STUDY_PLAN_PRESETS: Record<PresetId, StudyPlan> = {
  firstSteps: { modules: ['words', 'alphabet', 'phonics'], dailyMinutes: 20 },
  foundations: { modules: ['words', 'pronunciation', 'grammar', 'phonics'], dailyMinutes: 25 },
  speaking: { modules: ['words', 'pronunciation'], dailyMinutes: 25 },
  exam: { modules: ['words', 'pronunciation', 'grammar'], dailyMinutes: 30 },
};

interface LearnerStage {
  cefrLevel: CefrLevel | null;
  identity: Identity;
  goal: Goal;
}

export function recommendPreset({ cefrLevel, identity, goal }: LearnerStage): PresetId {
  const level = cefrLevel ?? (identity === 'primarySchool' ? 'A1' : 'A2');
  if (level === 'A1') return 'firstSteps';
  if (goal === 'exams') return 'exam';
  return level === 'A2' ? 'foundations' : 'speaking';
}
