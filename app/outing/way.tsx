import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompareActions } from '@/components/compare/CompareActions';
import { LoadingState } from '@/components/feedback/LoadingState';
import { FailureNotice } from '@/components/feedback/Notice';
import { Cautions } from '@/components/journey/Cautions';
import { ShoreNotice } from '@/components/journey/ShoreNotice';
import { Standing } from '@/components/journey/Standing';
import { Timeline } from '@/components/journey/Timeline';
import { Choices } from '@/components/outing/Choices';
import { WayMap } from '@/components/outing/WayMap';
import { Unopened } from '@/components/results/Unopened';
import { ListHeading } from '@/components/screen/ListHeading';
import { Screen } from '@/components/screen/Screen';
import { failureMessage } from '@/lib/api/failure';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import type { Direction, Outing } from '@/lib/domain/outing/outing';
import { refsOf, refsText, searchBack, timeAround, type ReturnSearch } from '@/lib/domain/outing/outing-link';
import { co2Text, durationText, joinFacts, placeName, timesText } from '@/lib/format/journey';
import { formatDay } from '@/lib/format/time';
import { useDays } from '@/providers/outing/days';
import { outingPath, useChoices } from '@/providers/outing/named';
import { useOutingsRoute } from '@/providers/outing/route';
import { useMapBase } from '@/providers/places/atlas';
import { useOnline } from '@/providers/server/connection';
import { useMinute, useSampleNotice } from '@/providers/server/service';

export default function WayRoute(): ReactElement {
  const { t } = useTranslation();
  const direction = useLocalSearchParams().way === 'back' ? 'back' : 'out';
  const { onBack, ...route } = useOutingsRoute();
  const { opened } = route;
  if (opened?.found?.length)
    return <WayScreen search={opened.search} outing={opened.found[0]} {...{ direction, onBack }} />;
  return (
    <Screen title={t('outing.title')} onBack={onBack}>
      <Unopened {...route} gone={t('outing.gone')} />
    </Screen>
  );
}

interface Props {
  search: ReturnSearch;
  outing: Outing;
  direction: Direction;
  onBack: () => void;
}

/** One way of an outing: its steps, and what could stand in for it. */
function WayScreen({ search, outing, direction, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [nowMs, online, sample, base] = [useMinute(), useOnline(), useSampleNotice(), useMapBase()];
  const { days, outlooks } = useDays(
    search,
    useMemo(() => [outing], [outing]),
    nowMs,
  );
  const [option, held] = [days[0][direction], outing[direction]];
  const { from, to } = direction === 'out' ? search : searchBack(search);
  // The way back needs only what the way out has brought.
  const withNeeds = direction === 'out' ? option : { ...option, journey: { ...option.journey, needs: null } };
  const names = { from: placeName(from), to: placeName(to) };

  const [step, setStep] = useState(0);
  const choices = useChoices(search, outing, direction, timeAround(held, step));
  const turns = [
    Date.parse(timeAround(held, step).time) > nowMs
      ? { label: t('outing.choices.earlier'), onPress: () => setStep(step - 1) }
      : null,
    { label: t('outing.choices.later'), onPress: () => setStep(step + 1) },
  ];

  function choose({ ref }: JourneyOption): void {
    router.dismissTo(outingPath('/outing', search, { ref: refsText([{ ...refsOf(outing), [direction]: ref }]) }));
  }

  return (
    <Screen
      title={t('outing.labelled', { way: t(`outing.ways.${direction}`), text: timesText(option) })}
      subtitle={joinFacts(formatDay(option.departMs, nowMs), option.arrives && durationText(option), co2Text(option))}
      onBack={onBack}
      sample={sample}
      map={<WayMap journey={held} names={names} base={base} />}
    >
      <Cautions online={online} changed={false} retryOutlook={outlooks.retry} />
      <ShoreNotice legs={held.legs} search={{ from, to }} />
      <Standing option={withNeeds} withAccess={search.preferences?.stepFree === true} onReplan={null} />
      <Timeline option={option} fromName={names.from} toName={names.to} nowMs={nowMs} />
      <ListHeading text={t('outing.choices.times')} />
      <CompareActions kind="secondary" actions={turns} />
      {choices.failure ? (
        <FailureNotice message={failureMessage(choices.failure.error)} onRetry={choices.failure.retry} />
      ) : choices.found ? (
        <Choices held={held} direction={direction} choices={choices.found} onChoose={choose} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
