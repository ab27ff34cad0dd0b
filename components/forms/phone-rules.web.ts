import { late } from '../ui/late';

export const usePhoneRules = late(() => import('@/lib/domain/contact/phone'));
