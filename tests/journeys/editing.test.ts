import { givenModule } from '../support/content.ts';
import { givenAdmin } from '../support/users.ts';
import { ok } from '../support/world.ts';
import {
  fill,
  link,
  openAppAs,
  openMenu,
  phone,
  restartApp,
  see,
  seeLabel,
  seeNoMore,
  tap,
} from './app.tsx';

const NO_ANSWER = /^We could not reach Townbell/;

async function openModuleForm(button) {
  await openMenu('Manage training');
  await tap(button);
  await see('Save module');
}

async function saveModule() {
  await tap('Save module');
  await seeNoMore('Save module');
}

async function saveWithNoAnswer(request) {
  void link.loseReply(request);
  await tap('Save module');
  await see(NO_ANSWER);
}

async function givenEditor() {
  const [module, admin, colleague] = [await givenModule(), await givenAdmin(), await givenAdmin()];
  const path = `/modules/${module.id}`;
  const saved = () => ok(admin.get(path));
  return {
    module,
    admin,
    path,
    saved,
    colleagueEdits: async (change) => ok(colleague.put(path, { ...(await saved()), ...change })),
    async openForm() {
      await openAppAs(admin);
      await openModuleForm(`Edit ${module.title}`);
    },
  };
}

/** A draft as the first release stored it, with nothing about the copy that it began from. */
const putFirstReleaseDraft = (admin, screen, params, values) =>
  phone.device.storage.set(
    `draft:${admin.id}:form:${screen}${JSON.stringify(params)}`,
    JSON.stringify(values),
  );

test("a save from an open form shows a colleague's change, and then keeps both", async () => {
  const { openForm, colleagueEdits, saved } = await givenEditor();
  await openForm();
  await fill({ Title: 'Counting aloud' });
  await colleagueEdits({ points: 40 });

  await tap('Save module');
  await see('Points is now: 40');
  await saveModule();

  expect(await saved()).toMatchObject({ title: 'Counting aloud', points: 40 });
});

test('an abandoned draft does not put old values back', async () => {
  const { openForm, colleagueEdits, saved } = await givenEditor();
  await openForm();
  await fill({ Title: 'Counting aloud' });
  await tap('Back');
  await colleagueEdits({ points: 40 });

  await openForm();
  await tap('Save module');
  await see('Points is now: 40');
  await saveModule();

  expect(await saved()).toMatchObject({ title: 'Counting aloud', points: 40 });
});

test('a draft from the first release is set beside the saved module before it is taken', async () => {
  const { module, admin, openForm, colleagueEdits, saved } = await givenEditor();
  const typed = { title: 'Counting aloud', body: module.body, videoUrl: null, points: '25' };
  await putFirstReleaseDraft(admin, 'EditModule', { id: module.id }, typed);
  await colleagueEdits({ points: 40 });
  await openForm();

  await tap('Save module');
  await see('Points is now: 40');
  await saveModule();

  expect(await saved()).toMatchObject({ title: 'Counting aloud' });
});

test('an edit whose reply was lost completes after a restart', async () => {
  const { path, openForm, saved } = await givenEditor();
  await openForm();
  await fill({ Points: '30' });
  await saveWithNoAnswer(`PUT ${path}`);

  await openForm();
  await saveModule();

  expect(await saved()).toMatchObject({ points: 30, version: 2 });
});

test('typing after an edit whose reply was lost is saved', async () => {
  const { path, openForm, saved } = await givenEditor();
  await openForm();
  await fill({ Points: '30' });
  await saveWithNoAnswer(`PUT ${path}`);

  await fill({ Points: '35' });
  await saveModule();

  expect(await saved()).toMatchObject({ points: 35 });
});

test("typing after a lost reply does not undo a colleague's later change", async () => {
  const { path, openForm, colleagueEdits } = await givenEditor();
  await openForm();
  await fill({ Points: '30' });
  await saveWithNoAnswer(`PUT ${path}`);
  await colleagueEdits({ title: 'Counting aloud' });

  await fill({ Points: '35' });
  await tap('Save module');

  await see('Title is now: Counting aloud');
});

test('a new module whose reply was lost is made once, with what was typed afterwards', async () => {
  const admin = await openAppAs(await givenAdmin());
  await openModuleForm('New module');
  await fill({ Title: 'Counting', Points: '15', Lesson: 'Stay for the count.' });
  await saveWithNoAnswer('POST /modules');

  restartApp();
  await openModuleForm('New module');
  await fill({ Points: '20' });
  await saveModule();

  const { items } = await ok(admin.get('/modules'));
  expect(items.filter(({ title }) => title === 'Counting')).toMatchObject([{ points: 20 }]);
});

async function openFirstBadge(admin) {
  await openAppAs(admin);
  await openMenu('Manage badges');
  await tap('First Step');
  await see('Save badge');
}

test("a badge's form shows a colleague's change, and keeps what was typed", async () => {
  const colleague = await givenAdmin();
  await openFirstBadge(await givenAdmin());
  await fill({ Name: 'First Stride' });
  await ok(
    colleague.put('/badges/1', { ...(await ok(colleague.get('/badges/1'))), rule: 'tasks>=2' }),
  );

  await tap('Save badge');

  await see('How many is now: 2');
  expect(await seeLabel('Name')).toHaveDisplayValue('First Stride');
});

test("a badge's draft from the first release opens", async () => {
  const admin = await givenAdmin();
  const { metric, threshold, id, name, description, rule } = await ok(admin.get('/badges/1'));
  const badge = { metric, threshold, id, name, description, rule };
  await putFirstReleaseDraft(
    admin,
    'BadgeForm',
    { badge },
    { ...badge, name: 'First Stride', threshold: '1' },
  );

  await openFirstBadge(admin);

  expect(await seeLabel('Name')).toHaveDisplayValue('First Stride');
});

test('deleting a badge again after a lost reply completes', async () => {
  await openFirstBadge(await givenAdmin());
  const lost = link.loseReply('DELETE /badges/1');
  await tap('Delete badge');
  await tap('Yes, delete it');
  await lost;

  await tap('Yes, delete it');

  await see('New badge');
  await seeNoMore('First Step');
});
