import type { AvatarId } from '@cuebird/domain/accounts/profile';

export interface DemoLearner {
  displayName: string;
  avatarId: AvatarId;
  /** Their takes are the original voices at another pitch and tempo, with less treble. */
  voice: { pitchFactor: number; tempo: number; cutoffHz: number };
}

export const DEMO_LEARNERS: DemoLearner[] = [
  {
    displayName: 'Aya',
    avatarId: 'aya',
    voice: { pitchFactor: 1.08, tempo: 0.84, cutoffHz: 7000 },
  },
  {
    displayName: 'Leo',
    avatarId: 'leo',
    voice: { pitchFactor: 0.88, tempo: 1.02, cutoffHz: 3000 },
  },
  {
    displayName: 'Lin',
    avatarId: 'lin',
    voice: { pitchFactor: 1.15, tempo: 0.75, cutoffHz: 2500 },
  },
  { displayName: 'Sam', avatarId: 'sam', voice: { pitchFactor: 0.92, tempo: 0.8, cutoffHz: 1800 } },
  {
    displayName: 'Noor',
    avatarId: 'noor',
    voice: { pitchFactor: 1.04, tempo: 1.1, cutoffHz: 1500 },
  },
  { displayName: 'Kai', avatarId: 'kai', voice: { pitchFactor: 0.84, tempo: 0.9, cutoffHz: 2000 } },
];
