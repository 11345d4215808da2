import type { Role } from './people/account';

/** As much as a phone keeps, and some decades of logging everything. */
export const MAX_RECORDS_MB = 200;

/** Staff film exercises and keep replays of their classes. */
export const MAX_MEDIA_MB: Record<Role, number> = { member: 2000, coach: 200_000, admin: 200_000 };
