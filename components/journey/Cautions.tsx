import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../feedback/Banner';
import { OfflineNotice } from '../feedback/Notice';

interface Props {
  online: boolean;
  /** A link named a departure that has gone. */
  changed: boolean;
  retryOutlook: (() => void) | null;
}

export function OutlookFailure({ retry }: { retry: (() => void) | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!retry) return null;
  return (
    <Banner tone="warning" message={t('journey.outlookFailed')} action={{ label: t('common.retry'), onPress: retry }} />
  );
}

/** Reasons to trust what is on the screen a little less. */
export function Cautions({ online, changed, retryOutlook }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {changed && <Banner message={t('journey.changed')} />}
      {online ? <OutlookFailure retry={retryOutlook} /> : <OfflineNotice message={t('journey.offline')} />}
    </>
  );
}
