import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen/Screen';
import { Section } from '@/components/screen/Section';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/providers/navigation/go-back';
import { useServiceInfo } from '@/providers/server/service';

export default function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const info = useServiceInfo();
  return (
    <Screen wordsOnly title={t('account.credits.title')} onBack={useGoBack('/account')}>
      <Section title={t('account.credits.data')} hint={info?.sampleTimetables ? t('common.sampleNotice') : undefined}>
        {(info?.credits ?? [t('account.credits.offline')]).map((credit) => (
          <Text key={credit}>{credit}</Text>
        ))}
      </Section>
      <Section title={t('account.credits.app')}>
        <Text>{t('account.credits.typeface')}</Text>
        <Text>{t('account.credits.icons')}</Text>
      </Section>
    </Screen>
  );
}
