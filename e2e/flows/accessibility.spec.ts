import AxeBuilder from '@axe-core/playwright';
import { completeWork, HARBOUR_CLIP_ID, startWork } from '@cuebird/dev/server/testing/dubbing';
import { saveWordPlanEndpoint } from '@cuebird/domain/word-plan/endpoints';

import { expect, test } from '../support/fixtures';

// These rules concern the preview's HTML page and keyboard scrolling, which a phone does not have.
const BROWSER_ONLY_RULES = ['document-title', 'meta-viewport', 'scrollable-region-focusable'];

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.any[0]?.message} ${node.html.slice(-120)}`),
    );
}

for (const colorScheme of ['light', 'dark']) {
  test(`the main screens have no serious accessibility violation in ${colorScheme} mode`, async ({
    openApp,
    server,
  }) => {
    const learner = await server.createLearner({ learnLang: 'en-GB', isMember: true });
    const work = await completeWork(learner, (await startWork(learner, HARBOUR_CLIP_ID, 'Mia')).id);
    await learner.call(saveWordPlanEndpoint, {
      body: { bookId: 'everyday-english', dailyCount: 20 },
    });
    const page = await openApp({
      learner,
      beforeLoad: (newPage) => newPage.emulateMedia({ colorScheme }),
    });
    const tabPaths = ['/', '/listen', '/words', '/community', '/me'];

    for (const path of [
      ...tabPaths,
      `/clips/${HARBOUR_CLIP_ID}`,
      `/studio/${HARBOUR_CLIP_ID}`,
      `/reports/${work.id}`,
      '/words/plan/setup',
      '/words/cards',
    ]) {
      await page.goto(path);
      await expect(page.getByRole('button').first()).toBeAttached();
      await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);

      expect.soft(await listSeriousViolations(page), path).toEqual([]);
    }
  });
}
