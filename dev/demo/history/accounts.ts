import { codeFrom } from '@townbell/backend/core/codes';
import type { Services } from '@townbell/backend/core/services';
import { sealIdentity } from '@townbell/backend/domains/accounts/joining';
import { hashPassword } from '@townbell/backend/domains/accounts/passwords';
import { CONSENT_VERSION } from '@townbell/contract/privacy';
import { DEMO_PASSWORD, LOGINS } from '../logins.ts';
import type { Calendar } from './calendar.ts';
import type { Person } from './people.ts';
import { DAYS_BEFORE_ROLE } from './roles.ts';
import { bytea, insertInOrder } from './rows.ts';

export type Member = Person & { id: string };

/** Everyone has the demo password. It is hashed once, since thousands of hashes would take a minute. */
export async function openAccounts(
  { db, vault, hashCost }: Services,
  calendar: Calendar,
  people: Person[],
): Promise<Member[]> {
  const passwordHash = await hashPassword(DEMO_PASSWORD, hashCost);

  return insertInOrder(db, 'users', people, (person) => {
    const { role, daysAgo } = person;
    const identity = sealIdentity(vault, person);
    return {
      sealed_name: bytea(identity.sealedName),
      sealed_phone: bytea(identity.sealedPhone),
      sealed_email: bytea(identity.sealedEmail),
      phone_hash: bytea(identity.phoneHash),
      email_hash: bytea(identity.emailHash),
      password_hash: passwordHash,
      role,
      role_since: role === 'volunteer' ? null : calendar.moment(daysAgo - DAYS_BEFORE_ROLE),
      scope_unit_id: person.scope?.id,
      home_unit_id: person.home.id,
      referral_code: codeFrom(identity.emailHash.subarray(0, 7)),
      consent_at: calendar.moment(daysAgo),
      consent_version: CONSENT_VERSION,
      created_at: calendar.moment(daysAgo),
      shares_with_coordinators: person.zeal > 0.07,
      shares_with_members: role === 'coordinator' ? true : null,
      // One login is left with Home's offer of a recovery code.
      recovery_code_due: person.email === LOGINS.groupLeader.email,
    };
  });
}
