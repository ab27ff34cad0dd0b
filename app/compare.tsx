import { useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ComparisonTable, TableHeadings } from '@/components/compare/ComparisonTable';
import { MapKey } from '@/components/compare/MapKey';
import { BookActions, OpenActions } from '@/components/compare/OptionActions';
import { Summary } from '@/components/compare/Summary';
import { Banner } from '@/components/feedback/Banner';
import { Cautions } from '@/components/journey/Cautions';
import { WorkingSheet } from '@/components/journey/WorkingSheet';
import { drawComparison, ROUTE_STYLES } from '@/components/journey/drawing';
import { RegionMap } from '@/components/map/RegionMap';
import { ShareButton } from '@/components/results/ShareButton';
import { Unopened } from '@/components/results/Unopened';
import { Screen } from '@/components/screen/Screen';
import { useTheme } from '@/components/ui/theme';
import type { Assessment } from '@/lib/domain/comparison/assessment';
import { searchOf } from '@/lib/domain/comparison/option-link';
import { isWithheld } from '@/lib/domain/journey/search-link';
import { optionLetter, summarySentences } from '@/lib/format/comparison';
import { endsTitle, joinFacts } from '@/lib/format/journey';
import { optionLine, sharedOption } from '@/lib/format/share-text';
import { tableRows } from '@/lib/format/table-cells';
import { daysLater, formatDay } from '@/lib/format/time';
import { travellersLabel } from '@/lib/format/travellers';
import { bookOption } from '@/providers/checkout/checkout';
import { useMapBase } from '@/providers/places/atlas';
import { useWatched } from '@/providers/results/comparison';
import { openOptions, optionsPath, useOpenedRoute, type Opened } from '@/providers/results/opened';
import type { Found } from '@/providers/results/results';
import { useMessageAbout } from '@/providers/results/sharing';
import { useOnline } from '@/providers/server/connection';
import { useMinute, useSampleNotice } from '@/providers/server/service';

export default function CompareRoute(): ReactElement {
  const { t } = useTranslation();
  const { onBack, ...route } = useOpenedRoute();
  const { opened } = route;
  if (opened?.found && opened.found.length > 1)
    return <CompareScreen {...opened} found={opened.found} onBack={onBack} />;
  return (
    <Screen title={t('compare.title')} onBack={onBack}>
      <Unopened {...route} gone={t('compare.gone')} />
    </Screen>
  );
}

function CompareScreen({
  search,
  found,
  changed,
  onBack,
}: Opened & { found: Found[]; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useTheme();
  const base = useMapBase();
  const online = useOnline();
  const nowMs = useMinute();
  const sample = useSampleNotice();
  const messageAbout = useMessageAbout(search);
  const [working, setWorking] = useState<Assessment | null>(null);

  const { options, outlooks } = useWatched(search, found, nowMs);
  const drawing = useMemo(
    () =>
      drawComparison(
        found.map(({ journey }) => journey),
        theme,
      ),
    [found, theme],
  );
  const letters = options.map((_, index) => optionLetter(index));
  const routes = letters.map((letter, index) =>
    t('compare.route', { letter, pattern: t(`compare.patterns.${ROUTE_STYLES[index].pattern}`) }),
  );
  const sentences = summarySentences(options, search.timeType);
  const startMs = Math.min(...options.map(({ departMs }) => departMs));

  function message(): string {
    const shared = options.map((option) => sharedOption(option, search, nowMs));
    const lines = shared.map((option, index) => `${letters[index]}: ${optionLine(option, search)}`);
    const summary = summarySentences(shared, search.timeType).join(' ');
    return messageAbout(optionsPath(search, found), startMs, [...lines, summary]);
  }

  const open = (index: number): void => router.navigate(openOptions(search, [found[index]]));
  const book = (index: number): void =>
    void bookOption(searchOf(search, found[index].journey), found[index]).then(router.navigate);

  return (
    <Screen
      title={t('compare.title')}
      subtitle={joinFacts(
        endsTitle(search),
        daysLater(nowMs, startMs) !== 0 && formatDay(startMs, nowMs),
        travellersLabel(search.travellers),
      )}
      onBack={onBack}
      actions={<ShareButton message={message} />}
      sample={sample}
      map={
        <RegionMap
          base={base}
          accessibilityLabel={t('compare.mapLabel', { routes: routes.join(' ') })}
          fit="content"
          {...drawing}
        />
      }
      footer={<OpenActions options={options} onPress={open} />}
      headed={{
        heading: <TableHeadings options={options} />,
        content: (
          <>
            <ComparisonTable
              options={options}
              rows={tableRows(options, search.timeType)}
              outlookPending={outlooks.pending}
              onShowWorking={setWorking}
            />
            <BookActions options={options} online={online} onPress={book} />
          </>
        ),
      }}
    >
      <MapKey count={options.length} drawing={drawing} />
      <Cautions online={online} changed={changed} retryOutlook={outlooks.retry} />
      {[search.from, search.to].some(isWithheld) && <Banner message={t('compare.withheld')} />}
      <Summary sentences={sentences} />
      <WorkingSheet travellers={search.travellers} option={working} onClose={() => setWorking(null)} />
    </Screen>
  );
}
