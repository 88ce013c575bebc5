create table modules (
  id bigint generated always as identity primary key,
  position integer not null,
  title text not null,
  body text not null,
  video_url text,
  points integer not null check (points between 1 and 500),
  retired boolean not null default false
);

create table training_progress (
  user_id bigint not null references users on delete cascade,
  module_id bigint not null references modules,
  completed_at timestamptz not null,
  primary key (user_id, module_id)
);

insert into modules (position, points, title, body) values
(1, 10, 'Why we are here', $$We are neighbours who want public life to work, and who are ready to give it some of our time.

## What we do

- **Serve.** Small tasks close to home, done well.
- **Gather.** Town halls where people can put questions to those in office.
- **Watch.** On election day we record what we see, and nothing more.

## What we promise

You may support any party you like. While you act for the movement, you show no favour to any. We take no money or gifts for our work, we use no violence, and we welcome every faith and language.$$),

(2, 10, 'Talking with your neighbours', $$People listen to someone who has listened to them first.

## At the door

1. Go in pairs, in daylight. Tell someone where you will be.
2. Greet, say who you are, and ask for two minutes.
3. Ask what matters on their street. Let them finish.
4. Offer one useful thing, such as where their polling unit is.

## Never

- Ask how someone will vote.
- Take, hold or photograph a voter's card.
- Promise what you cannot give.

If a talk turns angry, thank the person and leave.$$),

(3, 15, 'Staying safe on election day', $$No report is worth an injury.

## Before

- Charge your phone. Open Townbell where there is signal, so that it has the contests and the polling units of your LGA.
- Agree on times to check in with someone you trust.
- Wear nothing that suggests a party.

## During

Townbell does not make you an accredited observer. Only INEC can do that. Follow the directions of polling officials and security staff.

- Know your way out.
- Do not argue with anyone, or touch election materials.
- If there is violence, **leave first and report later**.

Townbell is not an emergency service. If a life is in danger, call **112**.$$),

(4, 15, 'The ballot is secret', $$A vote that can be shown can be bought or punished. Secrecy protects everyone.

- Never photograph a marked ballot, including your own.
- Do not take a phone into the voting cubicle.
- Stand where you cannot see how anyone votes.
- Keep voters' faces and cards out of your photos.

## What to report

Report a cubicle that others can see into, voters showing their ballots, or money and gifts changing hands. Write what you saw, where and when. If you only heard of it, say so.$$),

(5, 20, 'Reading and photographing form EC8A', $$After the count, the presiding officer fills in a result sheet from the EC8A series. Each contest has its own. The result is also posted up at the polling unit.

## Read it

1. Check the polling unit's name and code.
2. Find the **registered** voters, the **accredited** voters and the **rejected** ballots. Spoiled ballots are a different line: leave them out.
3. Copy each party's votes. They are written both in figures and in words.

Accredited voters cannot be more than those registered. Votes and rejected ballots together cannot be more than those accredited. If the sheet breaks this, do not correct it. Copy it as it is, and Townbell will offer to send it as an incident.

## Photograph it

- Ask first, and do not handle the sheet.
- Hold the phone flat, with all four corners in view.
- Avoid shadow and glare.
- Zoom in to check that you can read every figure, the stamp and the signatures.

Only INEC declares results. Do not announce a winner.$$),

(6, 15, 'Reporting with no signal', $$You do not need signal to make a report.

1. Fill in the form and send it as usual.
2. It shows **Waiting to send**, and is safe on your phone even if the battery dies.
3. When you have signal, open Townbell and leave it open.

Your words go first and your photos follow. **Do not make the same report twice.** The app keeps trying by itself, and the time that you made it is kept.

If a report shows **Not accepted**, read the reason and choose **Edit and send again**.

Do not uninstall the app or clear its data while anything is waiting. To see what is, open **Menu**, then **Outbox**.$$);
