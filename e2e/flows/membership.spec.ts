import { reconnectToApi } from '../support/device';
import { addEpisode, getSpokenWord } from '../support/episodes';
import { expect, test } from '../support/fixtures';

const LOCKED_CLIP_ID = 'en-us-overnight-success';
const SUBSCRIBE_BUTTON = { name: 'Subscribe for $4.99 a month' };

test('a locked clip opens after a purchase, and not after a declined one', async ({
  openApp,
  server,
}) => {
  const learner = await server.createLearner();
  const page = await openApp({ learner, path: `/membership?clipId=${LOCKED_CLIP_ID}` });

  await server.guest.fetch(`/dev/store/decline?recipient=${learner.recipient}`, { method: 'POST' });
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();
  await expect(page.getByText('Your payment was declined')).toBeVisible();
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();

  await expect(page.getByRole('button', { name: 'Dub solo' })).toBeVisible();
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
