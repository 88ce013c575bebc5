import { fill, screen, seeNoMore, takePhotos, tap, waitFor } from './app.tsx';

/** Answers one of polling day's questions on Home. */
export async function answer(question, ...choices) {
  for (const name of [question, ...choices]) await tap(name);
  await waitFor(() => expect(screen.queryAllByLabelText('Close').length).toBe(0));
}

/** Sends that contest's figures and photo, starting from Home on polling day. */
export async function sendSheet(contest) {
  await tap(contest);
  await fill({ 'Registered voters': '750', 'Accredited voters': '312', 'Rejected ballots': '6' });
  await tap('Next: party votes');
  await fill({ OAK: '141', ELM: '118', FIG: '47' });
  await tap('Next: sheet photo');
  await takePhotos(1);
  await tap('Next: last look');
  await tap('Send result');
  await seeNoMore('Send result');
}
