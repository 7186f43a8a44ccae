import type { StudyModule } from '@cuebird/domain/activity/endpoints';
import { useNavigation } from '@react-navigation/native';

import { useWordPlanQuery } from '@/data/wordPlan';

/** Returns a function that opens what a module's minutes are spent on. */
export function useOpenTask(): (module: StudyModule) => void {
  const navigation = useNavigation();
  const wordDay = useWordPlanQuery().data;
  return (module) => {
    if (module !== 'words') navigation.navigate('LessonList', { module });
    else if (wordDay === null) navigation.navigate('WordPlanSetup');
    else navigation.navigate('Cards');
  };
}
