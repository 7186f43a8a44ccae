import type { Feature } from './feature';
import { accountsFeature } from './accounts/feature';
import { activityFeature } from './activity/feature';
import { catalogueFeature } from './catalogue/feature';
import { clipsFeature } from './clips/feature';
import { communityFeature } from './community/feature';
import { discoveryFeature } from './discovery/feature';
import { lessonsFeature } from './lessons/feature';
import { listenFeature } from './listen/feature';
import { mediaFeature } from './media/feature';
import { membershipFeature } from './membership/feature';
import { moderationFeature } from './moderation/feature';
import { notebookFeature } from './notebook/feature';
import { studyPlanFeature } from './study-plan/feature';
import { uploadsFeature } from './uploads/feature';
import { wordBooksFeature } from './word-books/feature';
import { wordPlanFeature } from './word-plan/feature';
import { wordTestsFeature } from './word-tests/feature';
import { worksFeature } from './works/feature';

export const FEATURES: Feature[] = [
  accountsFeature,
  membershipFeature,
  mediaFeature,
  catalogueFeature,
  clipsFeature,
  worksFeature,
  activityFeature,
  wordBooksFeature,
  notebookFeature,
  wordTestsFeature,
  wordPlanFeature,
  discoveryFeature,
  listenFeature,
  lessonsFeature,
  studyPlanFeature,
  communityFeature,
  uploadsFeature,
  moderationFeature,
];
