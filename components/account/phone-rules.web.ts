import { late } from './late';

export const usePhoneRules = late(() => import('@/lib/domain/contact/phone'));
