import { encodeWav } from '../../src/features/recording';
import { speech } from '../harness/learner';
import { expect, test } from './fixtures';

const on = (day) => (context) => context.clock.setSystemTime(new Date(2027, 2, day, 12));
const doubleTap = async (app, name) => {
  await app.button(name).click({ trial: true });
  const { x, y, width, height } = await app.button(name).boundingBox();
  await app.page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 60 });
};

test('a review comes back to a skipped line and ends on a summary, and no slip loses it', async ({
  launch,
}) => {
  let app = await launch(on(3));
  await app.typeLines('Typed', 'See you tomorrow', 'Good night');
  await app.tap('Star line 1');
  await app.tap('Star line 2');
  await expect(app.button(/^Unstar/)).toHaveCount(2);

  app = await launch(on(4));
  await app.tab('Favourites');
  await app.tap(/Good night.*Due today/);
  await app.tap('Next line');
  await app.say(encodeWav(new Int16Array(16_000)));
  await expect(app.text(/No speech/).first()).toBeVisible();
  await expect(app.button('Got it')).toBeHidden();
  await app.say(speech('see-you-tomorrow.slt'));
  await app.tap('Again');
  await app.tap('Change to Got it');
  await expect(app.text('Due in 2 days, Mar 6')).toBeVisible();

  await app.page.setViewportSize({ width: 844, height: 390 });
  await app.say(speech('different-line.rms'));
  await expect(app.button('Again')).toBeInViewport({ ratio: 1 });
  await doubleTap(app, 'Again');
  await expect(app.text('Next review: 1 line tomorrow.')).toBeVisible();
  await app.page.setViewportSize({ width: 390, height: 844 });
  await app.tap('Change to Got it');
  await expect(app.text('Next review: 2 lines in 2 days, Mar 6.')).toBeVisible();
  await app.tap('Done');

  await app.tab('Home');
  await app.tap(/^Typed/);
  await app.tap('Unstar line 1');
  await app.tap('Undo');
  await app.tap('Unstar line 2');
  await app.tap('Star line 2');
  await app.tap('Back');
  await app.tab('Favourites');
  await expect(app.button(/Stage 1.*Due in 2 days/)).toHaveCount(2);
});
