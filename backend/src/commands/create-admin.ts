import { createInterface } from 'node:readline/promises';
import { Email, FullName, NewPassword, Phone } from '@townbell/contract/accounts';
import { z } from 'zod';
import { validated } from '../core/errors.ts';
import { createAccount } from '../domains/accounts/joining.ts';
import { assignRole } from '../domains/accounts/service.ts';
import { audit } from '../domains/audit/service.ts';
import { readOptions, runCommand, withServices } from './run-command.ts';

/** With no output stream, readline does not show what is typed. */
async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) process.stderr.write('Password: ');
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  for await (const line of lines) {
    lines.close();
    return line;
  }
  return '';
}

await runCommand(async () => {
  const { name, phone, email } = readOptions(
    'npm run create-admin -- --name N --phone P --email E',
    z.object({ name: FullName, phone: Phone, email: Email }),
  );

  await withServices(async (services) => {
    const password = validated(NewPassword, await readPassword());
    const id = await createAccount(services, {
      fullName: name,
      phone,
      email,
      password,
      consent: true,
    });
    await services.db.transaction(async (tx) => {
      await assignRole(services, tx, id, 'admin');
      await audit(services, tx, { id }, { action: 'admin.create', subjectId: id });
    });
    console.log('\nThe administrator can now sign in.');
  });
});
