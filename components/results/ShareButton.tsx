import { mdiShareVariantOutline } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shareText, type ShareOutcome } from '@/lib/device/share';

import { IconButton } from '../controls/IconButton';
import { Sheet } from '../screen/Sheet';
import { Text } from '../ui/Text';

/** Opens the device's share sheet. Where there is none, it shows the text. */
export function ShareButton({ message }: { message: () => string }): ReactElement {
  const { t } = useTranslation();
  const [shared, setShared] = useState<{ text: string; outcome: ShareOutcome } | null>(null);

  async function share(): Promise<void> {
    const text = message();
    setShared({ text, outcome: await shareText(text) });
  }

  return (
    <>
      <IconButton
        icon={mdiShareVariantOutline}
        size={22}
        label={t('results.share.label')}
        onPress={() => void share()}
      />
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
