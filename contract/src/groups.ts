import { z } from 'zod';
import { FullName, Phone } from './accounts.ts';
import {
  chosenId,
  ClientId,
  Id,
  IdParams,
  pageOf,
  PageQuery,
  Reason,
  Review,
  text,
  wholeNumber,
} from './common.ts';
import { MediaUrl } from './media.ts';
import { UnitRef } from './units.ts';
import { Repeatable, Versioned } from './writes.ts';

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
  /** The leader agrees that members in the area may call that number. */
  sharesPhone: z.boolean('sharesPhone is true or false.').default(false),
  memberCount: wholeNumber(1, 10_000_000),
  description: text('a description', 4000),
  /** How many new documents will follow. */
  documentCount: wholeNumber(0, MAX_GROUP_DOCUMENTS).default(0),
});
export type GroupApplication = z.infer<typeof GroupApplication>;

export const GroupResubmission = GroupApplication.extend({
  version: Versioned.shape.version,
  /** The earlier documents that stay. If it is left out, they all do, unless new ones follow. */
  keptUrls: z.array(MediaUrl).max(MAX_GROUP_DOCUMENTS).optional(),
});
export type GroupResubmission = z.infer<typeof GroupResubmission>;

/** The leader's edit of an approved group. */
export const GroupEdit = GroupApplication.omit({ documentCount: true }).extend(Versioned.shape);
export type GroupEdit = z.infer<typeof GroupEdit>;

/** The part of an edit that an admin has to review. */
export const NameAndArea = GroupApplication.pick({ name: true, unitId: true });
export type NameAndArea = z.infer<typeof NameAndArea>;

export const TOO_MANY_DOCUMENTS = `An application has ${MAX_GROUP_DOCUMENTS} documents at most. Leave one out.`;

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

/** A group that a member has opened. `leader` is null unless they have agreed to calls. */
export const ListedGroup = GroupListing.extend({
  leader: z.object({ name: z.string(), phone: z.string() }).nullable(),
});
export type ListedGroup = z.infer<typeof ListedGroup>;

/** For its leader and for admins. */
export const SupportGroup = GroupListing.extend({
  clientId: z.string().nullable(),
  leaderId: z.string().nullable(),
  leaderName: z.string().nullable(),
  leaderPhone: z.string().nullable(),
  sharesPhone: z.boolean(),
  /** It was approved, and an admin has since unlisted it. Its status is then `rejected`. */
  isWithdrawn: z.boolean(),
  /** An approved group's new name and area, while they wait for review. */
  proposal: z.object({ name: z.string(), unit: UnitRef }).nullable(),
  documentCount: z.number(),
  documentUrls: z.array(z.string()),
  /** Those of `documentUrls` that are PDFs. */
  pdfUrls: z.array(z.string()),
  reviewNote: z.string().nullable(),
  version: z.number(),
});
export type SupportGroup = z.infer<typeof SupportGroup>;

/** `submission` is the clientId of the application that the admin read. */
export const GroupReview = Review.safeExtend({
  ...Repeatable.shape,
  submission: ClientId.nullish(),
});
export type GroupReview = z.infer<typeof GroupReview>;

/** The name and area are those that the admin read. */
export const ProposalReview = Review.safeExtend({ ...Repeatable.shape, ...NameAndArea.shape });
export type ProposalReview = z.infer<typeof ProposalReview>;

export const GroupWithdrawal = Repeatable.extend({ reason: Reason.min(1, 'Give a reason.') });
export type GroupWithdrawal = z.infer<typeof GroupWithdrawal>;

/** `submitted` also lists the approved groups whose new name or area waits for review. */
export const ApplicationsQuery = PageQuery.extend({ status: GroupStatus.default('submitted') });

export const GroupMemberDetails = z.object({ fullName: FullName, phone: Phone });
export type GroupMemberDetails = z.infer<typeof GroupMemberDetails>;

export const NewGroupMember = GroupMemberDetails.extend(Repeatable.shape);
export type NewGroupMember = z.infer<typeof NewGroupMember>;

export const GroupMemberEdit = GroupMemberDetails.extend(Versioned.shape);
export type GroupMemberEdit = z.infer<typeof GroupMemberEdit>;

export const GroupMemberParams = IdParams.extend({ memberId: Id });
export type GroupMemberParams = z.infer<typeof GroupMemberParams>;

export const GroupMember = z.object({
  id: z.string(),
  fullName: z.string(),
  phone: z.string(),
  version: z.number(),
});
export type GroupMember = z.infer<typeof GroupMember>;

/** `total` counts the whole list, whatever was searched for. */
export const GroupMemberPage = pageOf(GroupMember).extend({ total: z.number() });
export type GroupMemberPage = z.infer<typeof GroupMemberPage>;

const COLUMN_ADVICE = 'Name a column by its position, counting from 0.';

/** Columns that are left out are guessed. */
export const ImportFields = Repeatable.extend({
  mode: z.enum(['preview', 'save'], 'Send mode as preview or save.'),
  /** Such as `1,0`. The cells are joined in that order to make a name. */
  nameColumns: z
    .string()
    .regex(/^\d{1,3}(,\d{1,3})*$/, COLUMN_ADVICE)
    .transform((positions) => positions.split(',').map(Number))
    .optional(),
  phoneColumn: z
    .string()
    .regex(/^\d{1,3}$/, COLUMN_ADVICE)
    .transform(Number)
    .optional(),
});
export type ImportFields = z.infer<typeof ImportFields>;

export const MemberColumns = z.object({
  nameColumns: z.array(z.number()),
  phoneColumn: z.number(),
});
export type MemberColumns = z.infer<typeof MemberColumns>;

export const ImportReport = MemberColumns.extend({
  /** How many were added or, in a preview, would be. */
  added: z.number(),
  /** Rows whose phone number is in the list already, or earlier in the file. */
  repeats: z.number(),
  badRows: z.array(z.object({ row: z.number(), problem: z.string() })),
  /** Rows with more than one phone number, of which the first is taken. */
  withExtraNumbers: z.number(),
  /** Each column that is not empty, with its heading or else its first cell. */
  columns: z.array(z.object({ position: z.number(), label: z.string() })),
  /** The first member, as they were read. */
  sample: GroupMember.pick({ fullName: true, phone: true }).optional(),
});
export type ImportReport = z.infer<typeof ImportReport>;
