import { MAX_SCRIPT_BYTES } from '@/constants/limits';
import { formatByteCount } from '@/utils/formatByteCount';
import { UserFacingError } from '@/utils/UserFacingError';

const MESSAGES = {
  cancelled: 'Cancelled.',
  expired: 'The sign-in to this account has expired. Link it again to carry on.',
  signInFailed: 'The sign-in did not finish. Try again.',
  unreachable: 'Could not reach the cloud service. Check your connection and try again.',
  timeout: 'The cloud service did not respond. Try again.',
  busy: 'The cloud service is busy. Try again in a few minutes.',
  notFound: 'This file or folder is no longer in the cloud. It may have been moved or deleted.',
  accessDenied: 'This account is not allowed to use this file or folder. Choose another, or ask its owner.',
  locked: 'This file is locked by another app. Close it there and try again.',
  driveFull: 'This cloud drive is full. Free some space and try again.',
  invalidName: 'The cloud service does not accept this name here. Choose another name or folder.',
  tooLarge: `This file is larger than ${formatByteCount(MAX_SCRIPT_BYTES)}, the limit for a script.`,
  unexpectedReply: 'The cloud service sent an unexpected reply. Try again later.',
} as const;

export type CloudErrorKind = keyof typeof MESSAGES;

export class CloudError extends UserFacingError {
  constructor(
    readonly kind: CloudErrorKind,
    options?: ErrorOptions & { message?: string },
  ) {
    super(options?.message ?? MESSAGES[kind], options);
  }
}

export function isCloudError(error: unknown, kind: CloudErrorKind): boolean {
  return error instanceof CloudError && error.kind === kind;
}
