import { z } from 'zod';

export const loginAttemptSchema = z.object({
  id: z.string().min(1),
  linkId: z.string().min(1),
  at: z.iso.datetime(),
  result: z.enum(['success', 'denied', 'timeout', 'biometric_failed']),
});

export type LoginAttempt = z.infer<typeof loginAttemptSchema>;
