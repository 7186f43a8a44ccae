import { clips } from '@cuebird/server/clips/tables';
import { eq } from 'drizzle-orm';

import { reconnectToApi } from '../support/device';
import { addEpisode, getSpokenWord } from '../support/episodes';
import { expect, test } from '../support/fixtures';

const SUBSCRIBE_BUTTON = { name: 'Subscribe for $4.99 a month' };

test('a locked clip opens after a purchase, and not after a declined one', async ({
  openApp,
  server,
}) => {
  const [clip] = await server.context.database
    .select()
    .from(clips)
    .where(eq(clips.membersOnly, true));
  const learner = await server.createLearner({ learnLang: clip.lang });
  const page = await openApp({ learner, path: `/membership?clipId=${clip.id}` });

  await server.guest.fetch(`/dev/store/decline?recipient=${learner.recipient}`, { method: 'POST' });
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();
  await expect(page.getByText('Your payment was declined')).toBeVisible();
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();

  await expect(page.getByText(clip.title).filter({ visible: true }).first()).toBeVisible();
});

test('a purchase that could not be confirmed unlocks after reconnecting', async ({
  openApp,
  server,
}) => {
  const learner = await server.createLearner();
  const episodeId = await addEpisode(server, {
    membersOnly: true,
    status: 'pending',
    ownerId: learner.id,
  });
  const page = await openApp({ learner, path: `/listen/episodes/${episodeId}` });
  await page.getByRole('button', { name: 'See membership' }).click();
  await page.route('**/membership/purchases', (route) => route.abort());
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();
  await expect(page.getByText('no need to pay again')).toBeVisible();

  await page.unroute('**/membership/purchases');
  await reconnectToApi(page);

  await expect(getSpokenWord(page, 'morning')).toBeVisible();
});
