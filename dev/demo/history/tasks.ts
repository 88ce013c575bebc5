import { randomUUID } from 'node:crypto';
import type { Assignment } from '@townbell/contract/tasks';
import { nth } from '../cast.ts';
import { DEMO_STATE, DEMO_WARD } from '../sample-register.ts';
import { TASK_ADVICE, USUAL_TASKS } from '../usual-tasks.ts';
import type { Member } from './accounts.ts';
import type { Dice } from './dice.ts';
import { chaptersOf, type Chapter, type Movement } from './movement.ts';
import { insertInOrder } from './rows.ts';

const DAYS_TO_FINISH = 7;

interface Try {
  member: Member;
  status: Assignment['status'];
  daysAgo: number;
}

type PlannedTask = (typeof USUAL_TASKS)[number] & {
  chapter: Chapter;
  daysAgo: number;
  dueDaysAgo: number;
  tries: Try[];
};

function planTry(member: Member, postedDaysAgo: number, dice: Dice): Try {
  const daysAgo = postedDaysAgo - dice.between(0.5, DAYS_TO_FINISH - 1);
  if (daysAgo < 0) return { member, status: 'accepted', daysAgo: dice.between(0, postedDaysAgo) };
  // In the demo state, only the scripted completions wait for review.
  if (daysAgo < 2 && !member.home.code.startsWith(DEMO_STATE) && dice.chance(0.3))
    return { member, status: 'submitted', daysAgo };
  return { member, status: dice.chance(0.05) ? 'rejected' : 'approved', daysAgo };
}

/** A coordinator posts a task every week or two. */
function planTasks(chapter: Chapter, dice: Dice): PlannedTask[] {
  const kinds = dice.shuffled(USUAL_TASKS);
  // The open tasks that the logins see are scripted.
  const latest = DEMO_WARD.startsWith(chapter.area.code) ? DAYS_TO_FINISH + 1 : 0;
  const tasks: PlannedTask[] = [];
  for (let daysAgo = chapter.daysAgo - 1; daysAgo > latest; daysAgo -= dice.between(5, 13)) {
    const tries = chapter.others
      .filter((member) => member.daysAgo > daysAgo && dice.chance(0.8 * member.zeal))
      .map((member) => planTry(member, daysAgo, dice));
    const dueDaysAgo = Math.floor(daysAgo) - DAYS_TO_FINISH;
    tasks.push({ ...nth(kinds, tasks.length), chapter, daysAgo, dueDaysAgo, tries });
  }
  return tasks;
}

export async function addTasks(movement: Movement, dice: Dice): Promise<void> {
  const { services, calendar, journal } = movement;
  const planned = chaptersOf(movement).flatMap((chapter) => planTasks(chapter, dice));

  const tasks = await insertInOrder(services.db, 'tasks', planned, (task) => ({
    unit_id: task.chapter.area.id,
    title: task.title,
    description: TASK_ADVICE,
    points: task.points,
    deadline: calendar.hourOn(task.dueDaysAgo, 18),
    slots: 5 * Math.ceil((task.tries.length + 1) / 5),
    accepted_count: task.tries.filter(({ status }) => status !== 'rejected').length,
    created_by: task.chapter.coordinator.id,
    client_id: randomUUID(),
  }));
  for (const { id, chapter, points, daysAgo } of tasks) {
    journal.audit.push({
      actorId: chapter.coordinator.id,
      action: 'task.create',
      subjectId: id,
      detail: { points },
      daysAgo,
    });
  }

  await addAssignments(movement, tasks);
}

const isReviewed = ({ status }: Try): boolean => status === 'approved' || status === 'rejected';

async function addAssignments(
  { services, calendar, journal }: Movement,
  tasks: (PlannedTask & { id: string })[],
): Promise<void> {
  const tries = tasks.flatMap((task) => task.tries.map((one) => ({ ...one, task })));
  const assignments = await insertInOrder(services.db, 'assignments', tries, (one) => ({
    task_id: one.task.id,
    unit_code: one.task.chapter.area.code,
    user_id: one.member.id,
    status: one.status,
    points: one.task.points,
    due_at: calendar.hourOn(one.task.dueDaysAgo, 18),
    note: one.status === 'accepted' ? null : one.task.note,
    reviewer_id: isReviewed(one) ? one.task.chapter.coordinator.id : null,
    reason: one.status === 'rejected' ? 'Please say which streets you covered.' : null,
    updated_at: calendar.moment(one.daysAgo),
  }));

  for (const { id, task, member, status, daysAgo } of assignments.filter(isReviewed)) {
    journal.audit.push({
      actorId: task.chapter.coordinator.id,
      action: 'assignment.review',
      subjectId: id,
      detail: { status },
      daysAgo,
    });
    if (status === 'rejected') continue;
    const { id: refId, points: amount, title } = task;
    journal.awards.push({ userId: member.id, amount, reason: 'task', refId, title, daysAgo });
  }
}
