import { z } from 'zod';

export const portSchema = z.int().min(1).max(65_535);

const trustedHostKeySchema = z.object({
  /** The key type, such as `ssh-ed25519`. */
  keyType: z.string(),
  /** As OpenSSH prints it: `SHA256:` and unpadded base64. */
  fingerprint: z.string(),
  trustedAt: z.iso.datetime(),
});

export const serverSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  host: z.string().min(1),
  protocol: z.enum(['web', 'ssh']),
  port: portSchema,
  username: z.string().min(1),
  authMethod: z.enum(['password', 'key']),
  /** Refers to a password, or to an unencrypted private key in OpenSSH format. */
  secretRef: z.string().optional(),
  group: z.string().optional(),
  lastConnectedAt: z.iso.datetime().optional(),
  createdAt: z.iso.datetime(),

  // SSH only.
  trustedHostKey: trustedHostKeySchema.optional(),
  startMethod: z.enum(['subsystem', 'exec', 'relay']).optional(),
  jumpServerId: z.uuid().optional(),

  // Web gateway only.
  computerName: z.string().optional(),
  gatewayPath: z.string().optional(),
  configurationName: z.string().optional(),
});

export type Server = z.infer<typeof serverSchema>;
export type TrustedHostKey = z.infer<typeof trustedHostKeySchema>;
export type StartMethod = NonNullable<Server['startMethod']>;
