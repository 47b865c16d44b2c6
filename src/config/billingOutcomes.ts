/** The tone of the message for each outcome of a purchase or a restore. */
export const BILLING_OUTCOME_TONES = {
  purchased: 'success',
  owned: 'success',
  pending: 'info',
  notOwned: 'info',
  noStore: 'info',
  failed: 'error',
  unreachable: 'error',
} as const;
