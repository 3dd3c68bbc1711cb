import type { CloudAccount } from '@/services/cloud/CloudAccountRepository';

/** Formats as in `None linked`, `2 linked` and `1 linked · 1 expired`. */
export function describeAccounts(accounts: CloudAccount[]): string {
  const counts = (['linked', 'expired'] as const).flatMap((status) => {
    const count = accounts.filter((account) => account.status === status).length;
    return count === 0 ? [] : `${count} ${status}`;
  });
  return counts.join(' · ') || 'None linked';
}
