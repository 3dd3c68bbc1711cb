import { z } from 'zod';

/** The `extra` object of app.config.ts. */
export const appConfigurationSchema = z.object({
  appVersion: z.string(),
  libraries: z.array(z.object({ name: z.string(), license: z.string() })),
  referenceBundleUrl: z.url().optional(),
  blogFeedUrl: z.url(),
  socialFeedUrl: z.url(),
  oneDriveClientId: z.string().optional(),
  dropboxClientId: z.string().optional(),
});

export type AppConfiguration = z.infer<typeof appConfigurationSchema>;
