import { z } from 'zod';

import { instantSchema } from '../day/day.validation';
import { idSchema } from '../record/record.validation';
import { typedText } from '../text/text.validation';
import { LABEL_KINDS } from './label.service';

export const MAX_MANAGED_UNITS = 50;
export const MAX_UNIT_MEMBERS = 2000;

export const unitRoleSchema = z.enum(['aviator', 'manager'], 'A role is aviator or manager');
const memberStatusSchema = z.enum(['invited', 'active']);

/** Text that goes into the subject or a line of a mail. */
export function oneLineName(label: string, maxLength: number) {
  return typedText(label, maxLength).overwrite((name) => name.replace(/\s+/g, ' '));
}

export const unitFieldsSchema = z.object({
  name: oneLineName('Unit name', 80).min(1, 'Enter a name for the unit'),
});

export const newUnitSchema = unitFieldsSchema.extend({
  /** Chosen by the client, so that a retry makes no second unit. */
  id: idSchema().optional(),
});

export const chosenAviatorsSchema = z.object({
  userIds: z
    .array(idSchema(), 'userIds must be a list')
    .min(1, 'Choose at least one aviator')
    .max(MAX_UNIT_MEMBERS, 'That is more aviators than a unit can hold')
    .overwrite((ids) => [...new Set(ids)]),
});

export const labelSchema = z.object({ kind: z.enum(LABEL_KINDS), name: z.string() });

export const MAX_MEMBER_LABELS = 20;

const sentLabelsSchema = z
  .array(
    z.object({
      kind: labelSchema.shape.kind.exclude(
        ['unit'],
        'A label’s kind is company, fac, level or qualification',
      ),
      name: oneLineName('A label', 30)
        .min(1, 'Enter a name for the label')
        .regex(/^[^,]*$/, 'A label cannot hold a comma'),
    }),
  )
  .max(200, 'Change up to 200 labels at a time')
  .default([]);

export const labelChangeSchema = chosenAviatorsSchema.extend({
  add: sentLabelsSchema,
  remove: sentLabelsSchema,
});

export const reminderReportSchema = z.object({
  /** Names, here and below. */
  sent: z.array(z.string()),
  alreadyReminded: z.array(z.string()),
});

export const digestChoiceSchema = z.object({
  enabled: z.boolean('enabled must be true or false'),
  /** Whose Monday morning it comes on. Left out, that of the account's last sync. */
  timeZone: z.string().max(100).optional(),
});

/** With no role, an answer covers both of the roles that a person can hold in a unit. */
export const acceptRequestSchema = z.object({ role: unitRoleSchema.optional() });

export const leaveRequestSchema = acceptRequestSchema.extend({
  /** The member whom a last manager hands the unit to. */
  successorId: idSchema().optional(),
  /** Whether the unit's requirements stay as the aviator's own. Left out, they do. */
  keepRequirements: z.boolean().optional(),
});

/**
 * `changed` was accepted, and has since gained something that is not. `updating` has an edit that
 * has yet to reach the aviator's logbook.
 */
export const setStandingSchema = z.object({
  id: z.string(),
  name: z.string(),
  standing: z.enum(['not_accepted', 'changed', 'updating', 'accepted']),
});

/** One role in one unit, as its holder sees it. */
export const membershipSchema = z.object({
  unitId: z.string(),
  unitName: z.string(),
  role: unitRoleSchema,
  status: memberStatusSchema,
  /** With their addresses, since anyone can give a unit any name. */
  managers: z.array(z.object({ name: z.string(), email: z.string() })),
  /** An aviator's sets. `news` is what a manager has changed since the aviator last looked. */
  sets: z.array(setStandingSchema.extend({ news: z.array(z.string()) })),
  weeklyDigest: z.boolean(),
});

/** One role in one unit, as its managers see it. */
export const unitMemberSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** The address again, until the invitation is accepted. */
  name: z.string(),
  role: unitRoleSchema,
  status: memberStatusSchema,
  invitedAt: instantSchema,
  /** Of the invitation’s mail. One that waits is tried for a day. */
  mailStatus: z.enum(['waiting', 'sent', 'failed']),
  /** Null until the invitation is accepted. */
  userId: z.string().nullable(),
  /** A member with no subscription, who can neither sync nor open the console. */
  lapsed: z.boolean(),
  labels: z.array(labelSchema),
  sets: z.array(setStandingSchema),
});

export const successorSchema = unitMemberSchema.pick({ id: true, name: true, lapsed: true });

export type UnitRole = z.output<typeof unitRoleSchema>;
export type UnitFields = z.output<typeof unitFieldsSchema>;
export type LeaveRequest = z.output<typeof leaveRequestSchema>;
export type Membership = z.output<typeof membershipSchema>;
export type UnitMember = z.output<typeof unitMemberSchema>;
export type Successor = z.output<typeof successorSchema>;
export type NewUnit = z.output<typeof newUnitSchema>;
export type SetStanding = z.output<typeof setStandingSchema>;
export type LabelChange = z.output<typeof labelChangeSchema>;
export type ReminderReport = z.output<typeof reminderReportSchema>;

export type DigestChoice = z.output<typeof digestChoiceSchema>;
