import { z } from 'zod';

import { instantSchema } from '../day/day.validation';
import { idSchema } from '../record/record.validation';
import { typedText } from '../text/text.validation';

export const MAX_MANAGED_UNITS = 50;
export const MAX_UNIT_MEMBERS = 2000;

export const unitRoleSchema = z.enum(['aviator', 'manager'], 'A role is aviator or manager');
const memberStatusSchema = z.enum(['invited', 'active']);

export const unitFieldsSchema = z.object({
  name: typedText('Unit name', 80)
    .min(1, 'Enter a name for the unit')
    .overwrite((name) => name.replace(/\s+/g, ' ')),
});

/** With no role, an answer covers both of the roles that a person can hold in a unit. */
export const acceptRequestSchema = z.object({ role: unitRoleSchema.optional() });

export const leaveRequestSchema = acceptRequestSchema.extend({
  /** The member whom a last manager hands the unit to. */
  successorId: idSchema().optional(),
});

/** One role in one unit, as its holder sees it. */
export const membershipSchema = z.object({
  unitId: z.string(),
  unitName: z.string(),
  role: unitRoleSchema,
  status: memberStatusSchema,
  /** With their addresses, since anyone can give a unit any name. */
  managers: z.array(z.object({ name: z.string(), email: z.string() })),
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
});

export const successorSchema = unitMemberSchema.pick({ id: true, name: true });

export type UnitRole = z.output<typeof unitRoleSchema>;
export type UnitFields = z.output<typeof unitFieldsSchema>;
export type LeaveRequest = z.output<typeof leaveRequestSchema>;
export type Membership = z.output<typeof membershipSchema>;
export type UnitMember = z.output<typeof unitMemberSchema>;
export type Successor = z.output<typeof successorSchema>;
