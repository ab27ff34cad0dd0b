import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isTimetabled } from '@/lib/domain/mode';
import type { StepInHand } from '@/lib/domain/under-way/step-in-hand';
import { legLabel } from '@/lib/format/journey';
import { type EndNames, stepText, thenText } from '@/lib/format/under-way';
import { space } from '@/lib/theme';

import { Directions } from '../journey/Directions';
import { LiveBadge } from '../journey/LiveBadge';
import { RideNotes } from '../journey/RideNotes';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ModePill } from '../ui/ModePill';
import { Text } from '../ui/Text';
import { makeStyles } from '../ui/theme';

interface Props {
  step: StepInHand;
  ends: EndNames;
  nowMs: number;
}

export function StepCard({ step, ends, nowMs }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { first, last } = step.ride;
  const { leg } = first;
  const [headline, ...facts] = stepText(step, ends, nowMs);
  const timed = [step.ride, step.then].find((ride) => ride && isTimetabled(ride.first.leg.mode))?.first.leg;
  const isLive = (timed?.delayMin ?? timed?.arrivalDelayMin ?? null) !== null;
  // Only what is still to be done.
  const noted = step.is === 'wait' ? { ...leg, alighting: last.leg.alighting } : { ...last.leg, staysAboard: true };
  return (
    <Card role="region" aria-label={t('journey.underWay.title')} style={styles.card}>
      <View style={styles.row}>
        <ModePill mode={leg.mode} vehicle={leg.vehicle} label={isTimetabled(leg.mode) ? legLabel(leg) : null} />
        <Text variant="label" bold tone="brand">
          {t(step.is === 'leave' ? 'journey.underWay.next' : 'journey.underWay.now')}
        </Text>
        <LiveBadge leg={leg} />
      </View>
      <View style={styles.words}>
        <Text variant="title" heading aria-live="polite">
          {headline}
        </Text>
        {facts.map((fact) => (
          <Text key={fact}>{fact}</Text>
        ))}
        {isTimetabled(leg.mode) && <RideNotes leg={noted} goesOn={false} />}
        <Directions leg={leg} />
      </View>
      {step.then && (
        <>
          <Divider />
          <Text variant="label">
            <Text variant="label" bold>
              {t('journey.underWay.then')}
            </Text>{' '}
            {thenText(step.then, ends)}
          </Text>
        </>
      )}
      <Text variant="caption" tone="muted">
        {t(isLive ? 'journey.underWay.live' : 'journey.underWay.timetabled')}
      </Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.sm, borderWidth: 2, borderColor: colors.brand },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  words: { gap: 2 },
}));
