import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparisonTable, TableHeadings } from '@/components/compare/ComparisonTable';
import { BookActions, OpenActions } from '@/components/compare/OptionActions';
import { Summary } from '@/components/compare/Summary';
import { Cautions } from '@/components/journey/Cautions';
import { WorkingSheet } from '@/components/journey/WorkingSheet';
import { ShareButton } from '@/components/results/ShareButton';
import { Unopened } from '@/components/results/Unopened';
import { Screen } from '@/components/screen/Screen';
import type { Assessment } from '@/lib/domain/comparison/assessment';
import type { Outing } from '@/lib/domain/outing/outing';
import { refsOf, refsText, type ReturnSearch } from '@/lib/domain/outing/outing-link';
import { optionLetter, summarySentences } from '@/lib/format/comparison';
import { endsTitle, joinFacts } from '@/lib/format/journey';
import { outingRows, sharedLines } from '@/lib/format/outing';
import { formatDay } from '@/lib/format/time';
import { travellersLabel } from '@/lib/format/travellers';
import { bookOuting, useDays } from '@/providers/outing/days';
import { holdOutings, outingPath } from '@/providers/outing/named';
import { useOutingsRoute } from '@/providers/outing/route';
import { useMessageAbout } from '@/providers/results/sharing';
import { useOnline } from '@/providers/server/connection';
import { useMinute, useSampleNotice } from '@/providers/server/service';

export default function CompareOutingsRoute(): ReactElement {
  const { t } = useTranslation();
  const { onBack, ...route } = useOutingsRoute();
  const { opened } = route;
  if (opened?.found && opened.found.length > 1)
    return <CompareOutings search={opened.search} outings={opened.found} onBack={onBack} />;
  return (
    <Screen title={t('compare.title')} onBack={onBack}>
      <Unopened {...route} gone={t('compare.gone')} />
    </Screen>
  );
}

interface Props {
  search: ReturnSearch;
  outings: Outing[];
  onBack: () => void;
}

function CompareOutings({ search, outings, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [nowMs, online, sample] = [useMinute(), useOnline(), useSampleNotice()];
  const messageAbout = useMessageAbout(search);
  const [working, setWorking] = useState<Assessment | null>(null);

  const { days, outlooks } = useDays(search, outings, nowMs);
  const wholes = days.map(({ whole }) => whole);
  const startMs = Math.min(...wholes.map(({ departMs }) => departMs));

  function message(): string {
    const path = outingPath('/outing/compare', search, { ref: refsText(outings.map(refsOf)) });
    const lines = days.map((day, index) => `${optionLetter(index)}: ${sharedLines(day, search, nowMs).join('. ')}`);
    return messageAbout(path, startMs, lines);
  }

  const open = (index: number): void =>
    router.dismissTo(outingPath('/outing', search, { ref: holdOutings(search, [outings[index]]) }));
  const book = (index: number): void => void bookOuting(search, days[index].outing).then(router.navigate);

  return (
    <Screen
      title={t('compare.title')}
      subtitle={joinFacts(
        endsTitle(search),
        t('outing.subtitle', { day: formatDay(startMs, nowMs) }),
        travellersLabel(search.travellers),
      )}
      onBack={onBack}
      actions={<ShareButton message={message} />}
      sample={sample}
      footer={<OpenActions options={wholes} onPress={open} />}
      headed={{
        heading: <TableHeadings options={days.map(({ out }) => out)} />,
        content: (
          <>
            <ComparisonTable
              options={wholes}
              rows={outingRows(days, search.travellers)}
              outlookPending={outlooks.pending}
              onShowWorking={setWorking}
            />
            <BookActions options={wholes} online={online} onPress={book} />
          </>
        ),
      }}
    >
      <Cautions online={online} changed={false} retryOutlook={outlooks.retry} />
      <Summary sentences={summarySentences(wholes, null)} />
      <WorkingSheet travellers={search.travellers} option={working} onClose={() => setWorking(null)} />
    </Screen>
  );
}
