import { z } from 'zod';

import { MAX_EDITOR_FONT_SIZE, MIN_EDITOR_FONT_SIZE } from '@/constants/limits';

import { portSchema } from './serverSchema';

export const settingsSchema = z.object({
  editorFontSize: z.int().min(MIN_EDITOR_FONT_SIZE).max(MAX_EDITOR_FONT_SIZE).default(13),
  isEditorWrapEnabled: z.boolean().default(false),
  isConsoleWrapEnabled: z.boolean().default(false),
  defaultSshPort: portSchema.default(22),
  defaultGatewayPort: portSchema.default(443),
  isAppLockEnabled: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;
