import type { ReactElement } from 'react';

import { LoadingState } from '../feedback/LoadingState';
import { usePhoneRules, type PhoneRules } from './phone-rules';

/** Holds back a form until it can read phone numbers. */
export function WithPhoneRules({ children }: { children: (rules: PhoneRules) => ReactElement }): ReactElement {
  const rules = usePhoneRules();
  return rules ? children(rules) : <LoadingState />;
}

/** Until the rules arrive, a number shows as it is stored, which is just as right. */
export function useFormatPhone(): (phone: string) => string {
  return usePhoneRules()?.formatPhone ?? String;
}
