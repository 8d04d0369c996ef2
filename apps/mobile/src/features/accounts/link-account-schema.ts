import { z } from 'zod';
import { smsCodeSchema } from '@/features/auth/sms-code';

export const OPERATORS = ['opA', 'opB'] as const;
export const LINK_METHODS = ['password', 'code'] as const;

const formSchema = z.object({
  operator: z.enum(OPERATORS),
  contractNo: z.string().trim().min(1, 'invalid_contract_no'),
  password: z.string(),
  code: z.string(),
});

/** Only the secret of the chosen method is required. */
export const linkAccountSchema = z.discriminatedUnion('method', [
  formSchema.extend({
    method: z.literal('password'),
    password: z.string().trim().min(1, 'required'),
  }),
  formSchema.extend({ method: z.literal('code'), code: smsCodeSchema }),
]);

export type LinkAccountValues = z.infer<typeof linkAccountSchema>;
