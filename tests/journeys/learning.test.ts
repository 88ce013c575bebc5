import { fireEvent } from '@testing-library/react-native/pure';
import { givenArticle, givenModule } from '../support/content.ts';
import { givenAdmin, givenOfficer, givenVolunteer, pointsOf } from '../support/users.ts';
import { ok } from '../support/world.ts';
import {
  fill,
  handedOff,
  openAppAs,
  openMenu,
  phone,
  phoneHasCached,
  restartApp,
  screen,
  see,
  seeLabel,
  takePhotos,
  tap,
} from './app.tsx';
import { beFirstToRefetch } from './refetching.ts';
import { phoneHasSaved } from './saved-replies.ts';

async function openModule(details = {}) {
  const module = await givenModule(details);
  const user = await openAppAs(await givenVolunteer());
  await tap('Training');
  await tap(module.title);
  await see('Mark complete');
  return { module, user };
}

async function openArticle(body) {
  const { title } = await givenArticle({ body });
  await openAppAs(await givenVolunteer());
  await tap(title);
}

test('check 11: marking a module complete twice awards its points once', async () => {
  const { module, user } = await openModule({ points: 25 });
  await ok(user.post(`/modules/${module.id}/complete`));

  await tap('Mark complete');

  await see(/^Completed on/);
  expect(await pointsOf(user)).toBe(27);
});

test('a module added while another screen is open can be read with no signal', async () => {
  beFirstToRefetch();
  await openAppAs(await givenVolunteer());
  await phoneHasCached('/modules');
  const { title } = await givenModule({ body: 'Count aloud.' });
  await phoneHasSaved('"/modules"', title);
  phone.setSignal(false);

  await tap('Training');
  await tap(title);

  await see('Count aloud.');
});

test('training that was never opened can be read with no signal', async () => {
  await openAppAs(await givenVolunteer());
  await phoneHasCached('/modules');
  phone.setSignal(false);

  restartApp();
  await tap('Training');
  await tap('The ballot is secret');

  await see(/Never photograph a marked ballot/);
});

test('a video loads only when it is tapped', async () => {
  await openModule({ videoUrl: 'https://videos.example/lesson.mp4' });
  expect(screen.queryByText(/^Playing/)).toBeNull();

  await tap('Play the video');

  await see('Playing https://videos.example/lesson.mp4');
});

test('a link to a video page opens in the browser', async () => {
  await openModule({ videoUrl: 'https://videos.example/watch?v=1' });

  await tap('Watch the video');

  expect(await handedOff('openPage')).toBe('https://videos.example/watch?v=1');
});

test('an admin adds a module and a badge, which a volunteer then earns', async () => {
  await openAppAs(await givenAdmin());
  await openMenu('Manage training');
  await tap('New module');
  await fill({ Title: 'Counting', Points: '15', Lesson: 'Stay for the count.' });
  await tap('Save module');
  await seeLabel('Edit Counting');
  await tap('Back');
  await tap('Manage badges');
  await tap('New badge');
  await fill({ Name: 'Bookworm', Description: 'Finished a module.', 'How many': '1' });
  await tap('Modules finished');
  await tap('Save badge');
  await see('Modules finished: 1 or more');

  await openAppAs(await givenVolunteer());
  for (const name of [
    'Training',
    'Counting',
    'Mark complete',
    'Back',
    'Back',
    'Wonderful',
    'Profile',
  ])
    await tap(name);

  await seeLabel('Bookworm: Earned');
});

test("an officer's article reaches a volunteer's Home, tagged Official", async () => {
  await openAppAs(await givenOfficer());
  await openMenu('Compose news');
  await fill({ Title: 'Polls open at 8:30', Article: 'Come **early**.' });
  await tap('Tag as Official');
  await tap('Preview');
  await see('early');
  await tap('Publish');
  await see('Official');

  await openAppAs(await givenVolunteer());

  await see('Polls open at 8:30');
  await see('Official');
});

test('an officer adds a picture to an article', async () => {
  const { title } = await givenArticle();
  await openAppAs(await givenOfficer());
  await tap(title);
  await tap('Edit article');

  await takePhotos(1);
  await tap('Save changes');

  await seeLabel('Open the picture');
});

test('HTML in an article stays text', async () => {
  await openArticle('<script>alert(1)</script>');

  await see('<script>alert(1)</script>');
});

test('only web links in an article open', async () => {
  await openArticle(
    '[Call](tel:*123#) or [run](javascript:alert(1)) or [read](https://example.org)',
  );

  for (const words of ['Call', 'run', 'read']) fireEvent.press(await see(words));

  await handedOff('openPage');
  expect(phone.handedOff).toEqual([{ how: 'openPage', what: 'https://example.org' }]);
});

test('a picture from another host is fetched without our token', async () => {
  await openArticle('![A map](https://elsewhere.example/media/1)');

  await tap('Show a picture from elsewhere.example');

  expect(await seeLabel('A map')).toHaveProp('source', [
    { uri: 'https://elsewhere.example/media/1' },
  ]);
});
