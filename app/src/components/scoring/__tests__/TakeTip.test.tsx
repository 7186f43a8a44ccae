import { render, screen } from '@testing-library/react-native';

import '@/i18n/i18n';

import { TakeTip } from '../TakeTip';

/** A null score stands for an omitted word. */
function renderTip(scores) {
  const wordScores = ['Mind', 'the', 'last', 'step'].map((text, index) => ({
    text,
    reading: null,
    score: scores[index] ?? 0,
    timeRange: scores[index] === null ? null : { startMs: 0, endMs: 300 },
    phonemeScores: [],
  }));
  render(<TakeTip lang="en-GB" wordScores={wordScores} />);
}

it.each([
  ['where the learner stopped', [90, null, null, null], 'We missed the rest, from “the”.'],
  ['a single omitted word', [90, 90, 90, null], "We didn't hear “step”."],
  ['a different sentence', [null, 70, null, null], "That didn't sound like these words."],
])('reports %s', (_description, scores, expectedTitle) => {
  renderTip(scores);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
