import type { Operator } from '@/services/appServices';

export const DEV_OPERATOR: Operator = {
  name: 'Alun Development',
  contactEmail: 'privacy@alun.test',
};
