import { describe, expect, it } from 'vitest';

import { applyProgressChange, EMPTY_PROGRESS, mergeProgress } from '../progress';

describe('mergeProgress', () => {
  const played = applyProgressChange(EMPTY_PROGRESS, { positionMs: 9000 }, 100);

  it('keeps the later position even when it is earlier in the episode', () => {
    const rewound = applyProgressChange(EMPTY_PROGRESS, { positionMs: 2000 }, 200);

    expect(mergeProgress(rewound, played).positionMs).toBe(2000);
  });

  it("combines one device's position with another's heard mark", () => {
    const marked = applyProgressChange(EMPTY_PROGRESS, { isHeard: true }, 200);

    expect(mergeProgress(played, marked)).toMatchObject({ positionMs: 9000, isHeard: true });
  });

  it('lets a device whose clock is behind undo a heard mark', () => {
    const marked = applyProgressChange(EMPTY_PROGRESS, { isHeard: true }, 5000);

    const unmarked = applyProgressChange(marked, { isHeard: false }, 100);

    expect(mergeProgress(unmarked, marked).isHeard).toBe(false);
  });
});
