import { z } from 'zod';

export const groupSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  sortIndex: z.int(),
});

export type Group = z.infer<typeof groupSchema>;
