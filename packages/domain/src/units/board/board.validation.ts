import { z } from 'zod';
import { STATUSES } from '../../readiness/readiness.types';
import { LABEL_KINDS } from '../label.service';
import { judgedPersonSchema, rosterQuerySchema } from '../roster.validation';

/** `issued` is `all` in a unit that has issued nothing. */
export const BOARD_VIEWS = ['issued', 'all', 'tasks'] as const;

export const boardQuerySchema = rosterQuerySchema.extend({
  columns: z.enum(BOARD_VIEWS, 'columns is issued, all or tasks').default('issued'),
});

export const briefQuerySchema = boardQuerySchema.extend({
  group: z.enum(LABEL_KINDS, 'Group by unit, company, fac, level or qualification').optional(),
  /** Only aviators with all of these, as in `company:A Co,fac:FAC 1`. */
  labels: z.string().max(1000, 'That is too many labels').default(''),
});

const boardCellSchema = z.object({
  /** Its place in `columns`. */
  column: z.number(),
  status: z.enum(STATUSES),
  /** `Due soon` */
  label: z.string(),
  /** The last good day, or the amount owed. */
  figure: z.string(),
  detail: z.string(),
});

export const boardSchema = z.object({
  columns: z.array(z.object({ key: z.string(), title: z.string(), issued: z.boolean() })),
  /** An aviator has no cell where they have no such requirement. */
  aviators: z.array(judgedPersonSchema.extend({ cells: z.array(boardCellSchema) })),
});

export type BoardQuery = z.output<typeof boardQuerySchema>;
export type BriefQuery = z.output<typeof briefQuerySchema>;
export type Board = z.output<typeof boardSchema>;
export type BoardAviator = Board['aviators'][number];
export type BoardCell = z.output<typeof boardCellSchema>;
