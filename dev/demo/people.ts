import { ok } from '../server/caller.ts';
import { nth, type Cast } from './cast.ts';
import { DEMO_WARD } from './sample-register.ts';

/** Some neighbours agree to calls, one coordinates the ward, and the logins answer Home's questions. */
export async function seedPeople({ neighbours, ...logins }: Cast): Promise<void> {
  const { coordinator } = logins;
  const wardCoordinator = nth(neighbours, 6);
  const scopeUnitId = (await coordinator.unit(DEMO_WARD)).id;
  await ok(
    coordinator.put(`/users/${wardCoordinator.id}/role`, { role: 'coordinator', scopeUnitId }),
  );

  for (const [index, user] of [...neighbours, ...Object.values(logins)].entries())
    await ok(user.put('/me/contact', { shared: index % 3 !== 2 }));
  for (const user of [coordinator, wardCoordinator])
    await ok(user.put('/me/contact', { shared: user === wardCoordinator, audience: 'members' }));
  // The group leader is left with the offer of a recovery code.
  for (const user of [logins.volunteer, coordinator, logins.officer, logins.admin])
    await ok(user.post('/me/recovery-code/decline'));
}
