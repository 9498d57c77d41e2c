import { z } from 'zod';

export const deviceLinkSchema = z.object({
  id: z.string().min(1),
  systemId: z.string().min(1),
  stationId: z.string().min(1),
  stationName: z.string(),
  stationPublicKey: z.string(),
  accountName: z.string(),
  /** Key of the private key in the secure store, or null if the link has no key. */
  keyRef: z.string().nullable(),
  state: z.enum(['pending', 'linked', 'revoked', 'failed']),
  linkedAt: z.iso.datetime(),
});

export type DeviceLink = z.infer<typeof deviceLinkSchema>;
