import type { CloudProviderId } from '@/services/cloud/CloudProvider';

import type { IconName } from '../ui/Icon';

export const PROVIDER_ICONS: Record<CloudProviderId, IconName> = { onedrive: 'microsoft-onedrive', dropbox: 'dropbox' };
