import { mdiBookmark, mdiBookmarkOutline, mdiClockOutline } from '@mdi/js';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FailureNotice } from '@/components/feedback/Notice';
import { RegionMap } from '@/components/map/RegionMap';
import { MissingServices } from '@/components/results/MissingServices';
import { Screen } from '@/components/screen/Screen';
import { BoardAlerts } from '@/components/stops/BoardAlerts';
import { ButtonPair } from '@/components/stops/ButtonPair';
import { Departures } from '@/components/stops/Departures';
import { ReplyState } from '@/components/stops/ReplyState';
import { useTheme } from '@/components/ui/theme';
import { distanceM } from '@/lib/domain/geo';
import type { EndField } from '@/lib/domain/places/refusal-help';
import { alertsStand, hasGone, nextPageAt } from '@/lib/domain/stops/standing';
import { formatDistance } from '@/lib/format/amounts';
import { joinFacts } from '@/lib/format/journey';
import { formatWhen } from '@/lib/format/time';
import { useGoBack } from '@/providers/navigation/go-back';
import { useMapBase } from '@/providers/places/atlas';
import { useLocation } from '@/providers/places/location';
import { setEnd } from '@/providers/plan/plan';
import { useSampleNotice, useServiceInfo } from '@/providers/server/service';
import { useBoard } from '@/providers/stops/boards';
import { departureLink } from '@/providers/stops/links';
import { useMapStops } from '@/providers/stops/nearby';
import { forgetStop, savedStops, saveStop } from '@/providers/stops/saved-stops';

export default function StopScreen(): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <StopBoard key={id} id={id} />;
}

function StopBoard({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { modes } = useTheme();
  const [time, setTime] = useState<string>();
  const [unsaved, setUnsaved] = useState(false);
  const { known, failure } = useBoard(id, time);
  const [stop, setStop] = useState(known?.reply.stop);
  if (known && known.reply.stop !== stop) setStop(known.reply.stop);
  const saved = savedStops.use().find((each) => each.id === id || each.id === stop?.id);
  const around = useMapStops(stop ?? null);
  const fix = useLocation(({ location }) => (location.status === 'found' ? location.fix : null));
  const info = useServiceInfo();
  const sample = useSampleNotice();
  const base = useMapBase();
  const named = stop ?? saved;

  function go(field: EndField): void {
    if (stop) setEnd(field, { name: stop.name, lat: stop.lat, lon: stop.lon });
    router.dismissTo('/');
  }

  function board({ reply, currency }: NonNullable<typeof known>): ReactElement {
    const { nowMs } = currency;
    const departures = reply.departures.filter((departure) => !hasGone(departure, nowMs));
    const from = time ?? reply.fetchedAt;
    return (
      <>
        <MissingServices timetables={info?.timetables ?? []} query={{ time: from, modes: [reply.stop.mode] }} />
        {alertsStand(currency) && <BoardAlerts ofStop={reply.alerts} departures={departures} />}
        <Departures
          departures={departures}
          currency={currency}
          onOpen={(departure) => router.push(departureLink(id, departure))}
        />
        {reply.departures.length === 0 && (
          <EmptyState
            icon={mdiClockOutline}
            title={
              !time && currency.isCurrent ? t('stops.none') : t('stops.noneThen', { time: formatWhen(from, nowMs) })
            }
          />
        )}
      </>
    );
  }

  return (
    <Screen
      mapLeads
      title={named?.name ?? t('stops.title')}
      subtitle={joinFacts(
        named?.towards && t('stops.towards', { place: named.towards }),
        stop && fix && t('stops.away', { distance: formatDistance(distanceM(fix, stop)) }),
      )}
      onBack={useGoBack()}
      actions={
        saved ? (
          <IconButton
            icon={mdiBookmark}
            label={t('stops.forget', { stop: saved.name })}
            onPress={() => forgetStop(saved.id)}
          />
        ) : (
          stop && (
            <IconButton icon={mdiBookmarkOutline} label={t('stops.save')} onPress={() => setUnsaved(!saveStop(stop))} />
          )
        )
      }
      sample={info?.sampleTimetables ? sample : null}
      map={
        stop && (
          <RegionMap
            base={base}
            accessibilityLabel={t('stops.mapLabel', { stop: stop.name })}
            position={fix}
            markers={[{ id: stop.id, at: stop, kind: 'stop', color: modes[stop.mode] }]}
            stops={around?.filter((other) => other.id !== stop.id)}
            onStopPress={(other) => router.setParams({ id: other })}
          />
        )
      }
      footer={
        stop && (
          <ButtonPair
            kind="secondary"
            actions={[
              { label: t('stops.from'), onPress: () => go('from') },
              { label: t('stops.to'), onPress: () => go('to') },
            ]}
          />
        )
      }
    >
      <FailureNotice message={unsaved ? t('stops.notSaved') : null} onDismiss={() => setUnsaved(false)} />
      <ReplyState currency={known?.currency ?? null} online={base.online} failure={failure} />
      {known && board(known)}
      <ButtonPair
        kind="quiet"
        actions={[
          time !== undefined && { label: t('stops.now'), onPress: () => setTime(undefined) },
          known !== null && { label: t('stops.later'), onPress: () => setTime(nextPageAt(known.reply, time)) },
        ]}
      />
    </Screen>
  );
}
