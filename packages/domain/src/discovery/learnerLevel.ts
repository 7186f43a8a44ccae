import type { Identity } from '../accounts/profile';
import type { CefrLevel, StudyLanguage } from '../languages';

// English is a school subject, so the stage of education suggests a level; the others start at A1.
const ASSUMED_ENGLISH_LEVELS: Record<Identity, CefrLevel> = {
  primarySchool: 'A1',
  middleSchool: 'A2',
  highSchool: 'A2',
  university: 'B1',
  workingAdult: 'A2',
};

/** Returns the level at which to choose clips for a learner who has no saved level. */
export function getAssumedLevel(studyLanguage: StudyLanguage, identity: Identity): CefrLevel {
  return studyLanguage === 'en' ? ASSUMED_ENGLISH_LEVELS[identity] : 'A1';
}
