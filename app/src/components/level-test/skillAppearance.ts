import type { LevelTestSkill } from '@cuebird/domain/lessons/levelTest';

import type { IconName } from '@/components/ui/Icon';
import type { TintName } from '@/theme/theme';

export const SKILL_APPEARANCE: Record<LevelTestSkill, { icon: IconName; tint: TintName }> = {
  listening: { icon: 'headset-outline', tint: 'indigo' },
  reading: { icon: 'book-outline', tint: 'teal' },
  grammar: { icon: 'extension-puzzle-outline', tint: 'amber' },
  vocabulary: { icon: 'text-outline', tint: 'rose' },
};
