import { z } from 'zod';

export const layoutSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  /** A file name in the image directory. The absolute path changes with each iOS update. */
  imageUri: z.string().min(1),
  width: z.int().positive(),
  height: z.int().positive(),
});

export type Layout = z.infer<typeof layoutSchema>;
