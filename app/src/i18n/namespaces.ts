import { account } from './strings/account';
import { cards } from './strings/cards';
import { common } from './strings/common';
import { community } from './strings/community';
import { discovery } from './strings/discovery';
import { lessons } from './strings/lessons';
import { levelTest } from './strings/levelTest';
import { listen } from './strings/listen';
import { me } from './strings/me';
import { membership } from './strings/membership';
import { moderation } from './strings/moderation';
import { notebook } from './strings/notebook';
import { progress } from './strings/progress';
import { report } from './strings/report';
import { studio } from './strings/studio';
import { studyPlan } from './strings/studyPlan';
import { uploads } from './strings/uploads';
import { wordBooks } from './strings/wordBooks';
import { wordPlan } from './strings/wordPlan';
import { wordTests } from './strings/wordTests';

/** One namespace a feature. Each string is written in both languages, side by side. */
export const NAMESPACES = {
  account,
  cards,
  common,
  community,
  discovery,
  lessons,
  levelTest,
  listen,
  me,
  membership,
  moderation,
  notebook,
  progress,
  report,
  studio,
  studyPlan,
  uploads,
  wordBooks,
  wordPlan,
  wordTests,
};
