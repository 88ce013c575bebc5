import { givenAdmin, givenOfficer } from './users.ts';
import { newClientId, ok } from './world.ts';

export const aModule = (details = {}) => ({
  title: 'Counting in the open',
  body: 'Stay until the **count** is over.',
  points: 25,
  ...details,
});

export const givenModule = async (details = {}) =>
  ok((await givenAdmin()).post('/modules', aModule(details)));

export const anArticle = (details = {}) => ({
  clientId: newClientId(),
  title: 'Observer briefing this week',
  body: 'Bring a pen.',
  ...details,
});

export const givenArticle = async ({ by, ...details } = {}) =>
  ok((by ?? (await givenOfficer())).post('/news', anArticle(details)));

export const aBadge = (rule) => ({ name: 'Bookworm', description: 'Keeps on learning.', rule });
