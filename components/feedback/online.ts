import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';

/** Whether the server is in reach. Null where nobody says. */
export const Online = createContext<boolean | null>(null);

/** A failure stays on show until it is dealt with, but stops saying "No connection" once there is one. */
export function useFailureWords<Message extends string | null>(message: Message): Message | string {
  const { t } = useTranslation();
  return useContext(Online) && message === t('account.failure.offline') ? t('common.didNotGetThrough') : message;
}
