const PASSWORD = 'offshore-all-day';

export const FREE_LOGIN = { label: 'Free', email: 'free@alun.test', password: PASSWORD };
export const PRO_LOGIN = { label: 'Pro', email: 'pro@alun.test', password: PASSWORD };
export const EXPIRED_LOGIN = { label: 'Expired', email: 'expired@alun.test', password: PASSWORD };

export const TEST_LOGINS = [FREE_LOGIN, PRO_LOGIN, EXPIRED_LOGIN];
