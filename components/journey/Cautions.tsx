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

/** Reasons to trust what is on the screen a little less. */
export function Cautions({ online, changed, retryOutlook }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {changed && <Banner message={t('journey.changed')} />}
      {!online && <OfflineNotice message={t('journey.offline')} />}
      {online && retryOutlook && (
        <Banner
          tone="warning"
          message={t('journey.outlookFailed')}
          action={{ label: t('common.retry'), onPress: retryOutlook }}
        />
      )}
    </>
  );
}
