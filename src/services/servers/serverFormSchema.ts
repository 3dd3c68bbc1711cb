import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';

import { selectSecret, type StoredSecret } from './selectSecret';

const HOSTNAME_PATTERN = /^(?=.{1,253}$)[\w-]+(\.[\w-]+)*\.?$/;
const LENGTH_MESSAGE = `Use at most ${MAX_NAME_LENGTH} characters.`;

export function isValidHost(host: string): boolean {
  if (/^[\d.]+$/.test(host)) return z.ipv4().safeParse(host).success;
  return HOSTNAME_PATTERN.test(host) || z.ipv6().safeParse(host).success;
}

export const portTextSchema = z
  .string()
  .trim()
  .refine((text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= 65_535, 'Use 1 to 65535.');

const nameSchema = z
  .string()
  .trim()
  .refine((name) => [...name].length <= MAX_NAME_LENGTH, LENGTH_MESSAGE);

const fieldsSchema = z.object({
  protocol: z.enum(['web', 'ssh']),
  name: nameSchema.min(1, 'Enter a name for this server.'),
  host: z
    .string()
    .trim()
    .min(1, 'Enter a host name or IP address.')
    .refine((host) => !/^http:/i.test(host), 'A gateway needs an address that starts with https://.')
    .refine(isValidHost, 'Enter a host name such as dc01.corp.example, or an IP address.'),
  port: portTextSchema,
  username: z.string().trim().min(1, 'Enter the username to sign in with.'),
  group: nameSchema,
  authMethod: z.enum(['password', 'key']),
  /** `password` and `privateKey` hold only what the user entered. `selectSecret` falls back on the stored secret. */
  password: z.string(),
  privateKey: z.string().nullable(),
  isKeyGenerated: z.boolean(),
  shouldRemember: z.boolean(),
  jumpServerId: z.string().nullable(),
  computerName: z.string().trim(),
  gatewayPath: z.string().trim(),
  configurationName: z.string().trim(),
});

export type ServerFormValues = z.infer<typeof fieldsSchema>;

export function createServerFormSchema(storedSecret: StoredSecret | null): typeof fieldsSchema {
  return fieldsSchema.superRefine((values, context) => {
    const addError = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (values.protocol === 'web') {
      if (values.computerName !== '' && !isValidHost(values.computerName))
        addError('computerName', 'Enter a computer name such as sql02.');
      if (/[\s?#\\:]|\/\//.test(values.gatewayPath)) addError('gatewayPath', 'Enter a path such as /pswa.');
    } else if (values.authMethod === 'key' && values.shouldRemember && selectSecret(values, storedSecret) === null) {
      addError('privateKey', 'Paste, pick or generate a key.');
    }
  });
}
