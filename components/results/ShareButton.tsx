import { mdiShareVariantOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shareText, type ShareOutcome } from '@/lib/device/share';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Sheet } from '../screen/Sheet';
import { Text } from '../ui/Text';

interface Props {
  message: () => string;
  /** In words, for where a header has no room for it. */
  worded?: boolean;
}

/** Opens the device's share sheet. Where there is none, it shows the text. */
export function ShareButton({ message, worded }: Props): ReactElement {
  const { t } = useTranslation();
  const [shared, setShared] = useState<{ text: string; outcome: ShareOutcome } | null>(null);

  async function share(): Promise<void> {
    const text = message();
    setShared({ text, outcome: await shareText(text) });
  }

  const action = { label: t('results.share.label'), onPress: (): void => void share() };
  return (
    <>
      {worded ? (
        <Button kind="quiet" icon={mdiShareVariantOutline} {...action} />
      ) : (
        <IconButton icon={mdiShareVariantOutline} size={22} {...action} />
      )}
      {shared && shared.outcome !== 'offered' && (
        <Sheet
          visible
          title={t(shared.outcome === 'copied' ? 'results.share.copied' : 'results.share.copy')}
          onClose={() => setShared(null)}
        >
          <Text variant="label" selectable>
            {shared.text}
          </Text>
        </Sheet>
      )}
    </>
  );
}
