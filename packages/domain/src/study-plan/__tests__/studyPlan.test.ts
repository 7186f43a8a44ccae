import { describe, expect, it } from 'vitest';

import { recommendPreset } from '../studyPlan';

describe('recommendPreset', () => {
  it.each([
    [null, 'primarySchool', 'conversation', 'firstSteps'],
    [null, 'workingAdult', 'travel', 'foundations'],
    ['A1', 'university', 'exams', 'firstSteps'],
    ['B1', 'university', 'exams', 'exam'],
    ['B2', 'workingAdult', 'work', 'speaking'],
  ])('gives level %s, %s, goal %s the preset %s', (cefrLevel, identity, goal, expected) => {
    expect(recommendPreset({ cefrLevel, identity, goal })).toBe(expected);
  });
});
