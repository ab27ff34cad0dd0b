import * as rules from '@/lib/domain/contact/phone';

export type PhoneRules = typeof rules;

/** The world's numbering plans are heavy, so the web twin gives null until it has fetched them. */
export function usePhoneRules(): PhoneRules | null {
  return rules;
}
