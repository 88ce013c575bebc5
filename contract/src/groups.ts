import { z } from 'zod';
import { FullName, Phone } from './accounts.ts';
import {
  Approval,
  chosenId,
  ClientId,
  Id,
  IdParams,
  PageQuery,
  text,
  wholeNumber,
} from './common.ts';
import { UnitRef } from './places.ts';

export const MAX_GROUP_DOCUMENTS = 2;
export const MAX_IMPORT_ROWS = 5000;

export const GroupCategory = z.enum(
  ['professional', 'religious', 'artisan', 'humanitarian'],
  'Choose a category.',
);
export type GroupCategory = z.infer<typeof GroupCategory>;

/** A draft lives only on its author's phone. */
export const GroupStatus = z.enum(['draft', 'submitted', 'approved', 'rejected']);
export type GroupStatus = z.infer<typeof GroupStatus>;

export const GroupApplication = z.object({
  clientId: ClientId,
  name: text("the group's name", 120),
  category: GroupCategory,
  unitId: chosenId('Choose an area.'),
  leaderName: FullName,
  leaderPhone: Phone,
  memberCount: wholeNumber(1, 10_000_000),
  description: text('a description', 4000),
  /** When an application is sent again, 0 keeps the documents that it has. */
  documentCount: wholeNumber(0, MAX_GROUP_DOCUMENTS).default(0),
});
export type GroupApplication = z.infer<typeof GroupApplication>;

/** What any member may see of an approved group. */
export const GroupListing = z.object({
  id: z.string(),
  name: z.string(),
  category: GroupCategory,
  unitId: z.string(),
  unit: UnitRef,
  memberCount: z.number(),
  description: z.string(),
  status: GroupStatus,
});
export type GroupListing = z.infer<typeof GroupListing>;

/** For its leader and for admins. */
export const SupportGroup = GroupListing.extend({
  clientId: z.string().nullable(),
  leaderId: z.string().nullable(),
  leaderName: z.string().nullable(),
  leaderPhone: z.string().nullable(),
  documentCount: z.number(),
  documentUrls: z.array(z.string()),
  /** Those of `documentUrls` that are PDFs. */
  pdfUrls: z.array(z.string()),
  reviewNote: z.string().nullable(),
});
export type SupportGroup = z.infer<typeof SupportGroup>;

/** `submission` is the clientId of the application that the admin read. */
export const GroupReview = Approval.safeExtend({ submission: ClientId.nullish() });
export type GroupReview = z.infer<typeof GroupReview>;

export const ApplicationsQuery = PageQuery.extend({ status: GroupStatus.default('submitted') });

export const GroupMemberDetails = z.object({ fullName: FullName, phone: Phone });
export type GroupMemberDetails = z.infer<typeof GroupMemberDetails>;

export const GroupMemberParams = IdParams.extend({ memberId: Id });

export const GroupMember = z.object({ id: z.string(), fullName: z.string(), phone: z.string() });
export type GroupMember = z.infer<typeof GroupMember>;

export const ImportMode = z.object({
  mode: z.enum(['preview', 'save'], 'Send mode as preview or save.'),
});

export const ImportReport = z.object({
  /** How many were added or, in a preview, would be. */
  added: z.number(),
  /** Rows whose phone number is in the list already, or earlier in the file. */
  repeats: z.number(),
  badRows: z.array(z.object({ row: z.number(), problem: z.string() })),
});
export type ImportReport = z.infer<typeof ImportReport>;
