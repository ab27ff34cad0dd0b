import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { OfflineNotice } from '../feedback/Notice';
import { Screen } from '../screen/Screen';
import { Invitation } from './Invitation';

interface Props extends ComponentProps<typeof Screen> {
  /** For a guest, who sees an invitation in place of the content. */
  guest: ComponentProps<typeof Invitation> | null;
  /** What the traveller can't do for now. Null while online. */
  offline: string | null;
  /** What needs no account, after the rest. */
  forAnyone?: ReactNode;
}

/** A screen that needs an account and, for some of what it does, a connection. */
export function AccountPage({ guest, offline, children, forAnyone, footer, ...screen }: Props): ReactElement {
  return (
    <Screen {...screen} footer={guest ? null : footer}>
      {offline !== null && <OfflineNotice message={guest ? undefined : offline} />}
      {guest ? <Invitation {...guest} /> : children}
      {forAnyone}
    </Screen>
  );
}
