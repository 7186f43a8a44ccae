import type { StudyModule } from '@cuebird/domain/activity/endpoints';

import type { IconName } from '@/components/ui/Icon';
import type { TintName } from '@/theme/theme';

export const MODULE_STYLES: Record<StudyModule, { icon: IconName; tint: TintName }> = {
  words: { icon: 'book-outline', tint: 'indigo' },
  alphabet: { icon: 'text-outline', tint: 'amber' },
  pronunciation: { icon: 'mic-outline', tint: 'rose' },
  grammar: { icon: 'extension-puzzle-outline', tint: 'teal' },
  phonics: { icon: 'ear-outline', tint: 'purple' },
};
