import { z } from 'zod';
import { nameSchema } from '@/components/forms/name-schema';
import { plateSchema } from '@/features/vehicles/plate';
import { findWindowViolation } from './validity-window';

const guestName = nameSchema.min(1, 'required');

const guestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('door'), guestName, plate: z.string().transform(() => null) }),
  z.object({ type: z.enum(['barrier', 'both']), guestName, plate: plateSchema }),
]);

const windowSchema = z
  .object({ validFrom: z.date(), validTo: z.date() })
  .superRefine((validity, context) => {
    const violation = findWindowViolation(validity);
    if (violation) context.addIssue({ code: 'custom', path: ['validTo'], message: violation });
  });

/** An intersection, because zod skips an object's refinement while any of its fields is invalid. */
export const passSchema = guestSchema.and(windowSchema);

export type PassFormValues = z.input<typeof passSchema>;
export type ParsedPassValues = z.output<typeof passSchema>;
