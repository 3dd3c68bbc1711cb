import { UserFacingError } from '@/utils/UserFacingError';

/** The message is shown beside the file in More > Custom help. */
export class HelpFileError extends UserFacingError {}
