import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/providers/go-back';
import { useService } from '@/providers/service';

export default function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const info = useService((state) => state.info);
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
