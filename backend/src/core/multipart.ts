import type { MultipartFile } from '@fastify/multipart';
import { MAX_FILE_MEGABYTES } from '@townbell/contract/media';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { invalid, tooLarge, unsupported, validated } from './errors.ts';
import { UserQueues } from './user-queues.ts';

/** A phone sends one file at a time, but one that lost its signal holds its place for a while. */
export const UPLOADS_PER_USER = { atOnce: 4, waiting: 28 };

/** A file that waits here has not been read, so it takes no memory. */
const uploads = new UserQueues({
  ...UPLOADS_PER_USER,
  message: 'You are sending too many files at once. This one can go when they have finished.',
});

function refuseAsUnreadable(): never {
  throw invalid({ file: 'The upload was cut off or is not valid form data.' });
}

async function readBytes(part: MultipartFile): Promise<Buffer> {
  const chunks = (await part.file.toArray().catch(refuseAsUnreadable)) as Buffer[];
  if (part.file.truncated) throw tooLarge(`A file can be ${MAX_FILE_MEGABYTES} MB at most.`);
  return Buffer.concat(chunks);
}

/** Hands `receive` an upload's text fields, which come before its one file, and a way to read it. */
export async function withUpload<Fields, Result>(
  request: FastifyRequest,
  schema: z.ZodType<Fields>,
  receive: (fields: Fields, readBytes: () => Promise<Buffer>) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) throw unsupported('Send the file as multipart form data.');
  const part = await request.file().catch(refuseAsUnreadable);
  if (!part) throw invalid({ file: 'Attach a file.' });
  try {
    const sent = Object.entries(part.fields).map(([name, field]) => [
      name,
      field && 'value' in field ? field.value : undefined,
    ]);
    const fields = validated(schema, Object.fromEntries(sent));
    return await uploads.run(request.actor.id, () => receive(fields, () => readBytes(part)));
  } finally {
    // A phone reads our reply only once it has sent everything, so take in what was not read.
    part.file.resume();
  }
}
