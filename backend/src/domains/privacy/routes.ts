import formbody from '@fastify/formbody';
import { ACCOUNT_DELETED, Contact, PasswordProof } from '@townbell/contract/accounts';
import { Done } from '@townbell/contract/common';
import { Operator } from '@townbell/contract/privacy';
import type { App, Domain } from '../../core/domain.ts';
import { Refusal, validated } from '../../core/errors.ts';
import { downloads } from '../../core/export-turns.ts';
import { sendPage } from '../../core/pages.ts';
import type { Services } from '../../core/services.ts';
import { checkCredentials, credentialsOf } from '../accounts/service.ts';
import { jsonStream } from './json-stream.ts';
import { DELETED_PAGE, deletionForm, privacyPage } from './pages.ts';
import { deleteOwnAccount, eraseUser, exportUser } from './service.ts';

const DeletionRequest = PasswordProof.extend({ contact: Contact });

export function routes(app: App, services: Services, domains: readonly Domain[]): void {
  app.get(
    '/me/export',
    { schema: { description: 'A JSON object, with a section for each kind of data.' } },
    ({ actor }, reply) =>
      downloads.run(actor.id, async () => {
        const sections = await exportUser(services, domains, actor.id);
        await reply.type('application/json; charset=utf-8').send(jsonStream(sections));
      }),
  );

  app.delete(
    '/me',
    {
      config: { endsSession: ACCOUNT_DELETED },
      schema: { body: PasswordProof, response: { 200: Done } },
    },
    ({ actor, body }) => deleteOwnAccount(services, domains, actor.id, body.password),
  );

  const config = { access: 'public' } as const;
  const operator = {
    name: services.settings.OPERATOR_NAME ?? null,
    email: services.settings.OPERATOR_EMAIL ?? null,
  };

  app.get('/operator', { config, schema: { response: { 200: Operator } } }, () => operator);

  app.get('/privacy', { config }, (_request, reply) =>
    sendPage(reply, 'Privacy notice', privacyPage(operator)),
  );

  // The app stores require a way to delete an account without the app.
  app.get('/delete-account', { config }, (_request, reply) =>
    sendPage(reply, 'Delete my account', deletionForm()),
  );

  void app.register(async (forms) => {
    await forms.register(formbody);
    forms.post('/delete-account', { config }, async ({ body }, reply) => {
      try {
        const { contact, password } = validated(DeletionRequest, body);
        const credentials = credentialsOf(contact, password);
        await eraseUser(services, domains, await checkCredentials(services, credentials));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return sendPage(
          reply.code(error.statusCode),
          'Delete my account',
          deletionForm(error.message),
        );
      }
      return sendPage(reply, 'Your account is deleted', DELETED_PAGE);
    });
  });
}
