import { decode } from '@mapbox/polyline';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RegionMap } from '@/components/map/RegionMap';
import { DamagedLink } from '@/components/results/DamagedLink';
import { Screen } from '@/components/screen/Screen';
import { Calls } from '@/components/stops/Calls';
import { DepartureNotes } from '@/components/stops/DepartureNotes';
import { ReplyState } from '@/components/stops/ReplyState';
import { useTheme } from '@/components/ui/theme';
import { instantSchema } from '@/lib/domain/instant';
import { joinFacts, serviceName } from '@/lib/format/journey';
import { formatWhen } from '@/lib/format/time';
import { useGoBack } from '@/providers/navigation/go-back';
import { useMapBase } from '@/providers/places/atlas';
import { useSampleNotice, useServiceInfo } from '@/providers/server/service';
import { useCalls } from '@/providers/stops/boards';
import { boardLink } from '@/providers/stops/links';

export default function DepartureRoute(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { stop, trip, at = '' } = useLocalSearchParams<{ stop?: string; trip?: string; at?: string }>();
  const onBack = useGoBack(stop ? boardLink(stop) : '/');
  if (stop && trip && instantSchema.safeParse(at).success) return <DepartureScreen {...{ stop, trip, at, onBack }} />;
  return (
    <Screen title={t('stops.calls')} onBack={onBack}>
      <DamagedLink onPlan={() => router.dismissTo('/')} />
    </Screen>
  );
}

interface Props {
  stop: string;
  trip: string;
  at: string;
  onBack: () => void;
}

function DepartureScreen({ stop, trip, at, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { modes } = useTheme();
  const { known, failure } = useCalls(stop, trip, at);
  const [info, sample, base] = [useServiceInfo(), useSampleNotice(), useMapBase()];
  const departure = known?.reply.departure;
  const polyline = known?.reply.polyline ?? '';
  const points = useMemo(() => decode(polyline).map(([lat, lon]) => ({ lat, lon })), [polyline]);
  const title = departure
    ? t('journey.towards', { vehicle: serviceName(departure), headsign: departure.headsign })
    : t('stops.calls');

  return (
    <Screen
      title={title}
      subtitle={
        known
          ? joinFacts(
              formatWhen(known.reply.departure.departAt, known.currency.nowMs),
              known.reply.stop.name,
              departure?.operatorName,
            )
          : undefined
      }
      onBack={onBack}
      sample={info?.sampleTimetables ? sample : null}
      map={
        departure && (
          <RegionMap
            base={base}
            accessibilityLabel={t('stops.mapLabel', { stop: title })}
            lines={[{ id: 'trip', points, color: modes[departure.mode], pattern: 'solid' }]}
            markers={[
              { id: 'from', at: points[0], kind: 'stop', color: modes[departure.mode] },
              { id: 'to', at: points[points.length - 1], kind: 'to' },
            ]}
          />
        )
      }
    >
      <ReplyState currency={known?.currency ?? null} online={base.online} failure={failure} />
      {known && <DepartureNotes departure={known.reply.departure} currency={known.currency} />}
      {known && <Calls {...known} onOpen={(id) => router.push(boardLink(id))} />}
    </Screen>
  );
}
