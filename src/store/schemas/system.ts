import { z } from 'zod';

export const systemSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  scheme: z.enum(['https', 'http']),
  /** Lower case. An IPv6 address is in brackets. */
  host: z.string().min(1),
  port: z.int().min(1).max(65535),
  /** Without leading and trailing slashes. */
  virtualFolder: z.string(),
  username: z.string(),
  /** Key of the password in the secure store, or null if the system has no stored password. */
  secretRef: z.string().nullable(),
  autoLogin: z.boolean(),
  /** Whether the entry at `secretRef` is protected by biometrics. */
  requiresBiometrics: z.boolean(),
  status: z.enum(['untested', 'reachable', 'unreachable', 'auth_failed']),
  statusUpdatedAt: z.iso.datetime().nullable(),
  /** Auto-login runs only while `ready`. `submitted` means that the outcome of a submission is unknown. */
  loginState: z.enum(['ready', 'submitted', 'rejected']),
  /** Set once the server has sent a Basic or Digest challenge. */
  usesHttpAuthentication: z.boolean(),
  /** Names the system's web sessions. A new value discards them. */
  profileId: z.string().min(1),
  createdAt: z.iso.datetime(),
});

export type System = z.infer<typeof systemSchema>;
export type SystemStatus = System['status'];
export type SystemAddress = Pick<System, 'scheme' | 'host' | 'port' | 'virtualFolder'>;
