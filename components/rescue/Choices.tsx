import { mdiCashRefund, mdiChevronRight } from '@mdi/js';
import { Fragment, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { minutesBetween } from '@/lib/domain/comparison/timing';
import type { ContactInput } from '@/lib/domain/contact/phone';
import { priceOf } from '@/lib/domain/journey/price';
import { paidOnTheDay, type Stop, type WayOn, type WaysOn } from '@/lib/domain/rescue/ways-on';
import { formatPrice } from '@/lib/format/amounts';
import { joinFacts, wayName } from '@/lib/format/journey';
import { formatDuration, formatTimeRange } from '@/lib/format/time';
import { t } from '@/lib/i18n';
import { space } from '@/lib/theme';

import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { FailureNotice } from '../feedback/Notice';
import { WithPhoneRules } from '../forms/WithPhoneRules';
import { PhoneField } from '../forms/fields';
import { useSchemaForm, useTask } from '../forms/form';
import type { PhoneRules } from '../forms/phone-rules';
import { LegStrip } from '../results/card/LegStrip';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Icon } from '../ui/Icon';
import { ModeIcon } from '../ui/ModeIcon';
import { Text } from '../ui/Text';
import { makeStyles, useTheme } from '../ui/theme';
import { changeTexts, priceText } from './words';

export type Option = WayOn | Stop;

interface Props extends WaysOn {
  /** The booking has ended, so a way is a new booking, at its whole price. */
  isAfresh: boolean;
  /** The journey is over, and all that is left is to claim a refund. */
  isOver: boolean;
  /** Whose number a way may ask for. */
  passenger: string;
  picked: Option;
  onPick: (option: Option) => void;
  onChoose: (option: Option, contact?: ContactInput) => Promise<void>;
}

export function keyOf({ choice }: Option): string {
  return `${choice.afterLegId} ${choice.onward?.id}`;
}

function durationOf({ departAt, arriveAt }: WayOn): string {
  return formatDuration(minutesBetween(Date.parse(departAt), Date.parse(arriveAt)));
}

function stopName({ atName }: Stop, isOver: boolean): string {
  if (isOver) return t('rescue.refund');
  return atName === null ? t('rescue.dontTravel') : t('rescue.stopAt', { place: atName });
}

/** One choice, ready to take, and the others in rows. A tap on a row picks it. */
export function Choices({ ways, stops, isAfresh, isOver, passenger, picked, onPick, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const task = useTask(onChoose);
  const options: Option[] = [...ways, ...stops];
  const way = 'legs' in picked ? picked : null;
  const label = t(way ? (isAfresh ? 'rescue.book' : 'rescue.switch') : isOver ? 'rescue.claim' : 'rescue.giveUp');
  const others = options.filter((option) => option !== picked);
  return (
    <>
      <Card style={styles.picked}>
        <View accessible aria-live="polite" style={styles.words}>
          <View style={styles.head}>
            <Text variant="heading" style={styles.shrink}>
              {'legs' in picked ? formatTimeRange(picked.departAt, picked.arriveAt) : stopName(picked, isOver)}
              {way && <Text tone="muted">{` ${durationOf(way)}`}</Text>}
            </Text>
            <Text variant="heading">{priceText(picked, isAfresh)}</Text>
          </View>
          {way && <LegStrip legs={way.legs} />}
          <View>
            {changeTexts(picked, way?.legs).map((line) => (
              <Text key={line} variant="label">
                {line}
              </Text>
            ))}
          </View>
        </View>
        <FailureNotice message={task.failure} />
        {isAfresh && picked.buys.length === 0 ? (
          <Text variant="label" tone="muted">
            {t('rescue.rebooking.nothing')}
          </Text>
        ) : picked.needsPhone ? (
          <WithPhoneRules>
            {(rules) => <WithPhone {...{ rules, label, passenger }} onSubmit={(given) => onChoose(picked, given)} />}
          </WithPhoneRules>
        ) : (
          <Button
            kind={way || isOver ? 'primary' : 'danger'}
            {...{ label }}
            busy={task.busy}
            onPress={() => task.run(picked)}
          />
        )}
      </Card>
      {others.length > 0 && (
        <Card role="group" aria-label={t('rescue.others')} style={styles.rows}>
          {others.map((option, index) => (
            <Fragment key={keyOf(option)}>
              {index > 0 && <Divider />}
              <OptionRow {...{ option, isAfresh }} onPress={() => task.busy || onPick(option)} />
            </Fragment>
          ))}
        </Card>
      )}
    </>
  );
}

interface PhoneProps {
  rules: PhoneRules;
  label: string;
  passenger: string;
  onSubmit: (contact: ContactInput) => Promise<void>;
}

function WithPhone({ rules, label, passenger, onSubmit }: PhoneProps): ReactElement {
  const { form, run, busy, failure } = useSchemaForm(
    rules.pickupContactSchema,
    { name: passenger, phone: '' },
    onSubmit,
  );
  return (
    <FormProvider {...form}>
      <PhoneField rules={rules} hint={t('rescue.phoneHint', { name: passenger })} onSubmitEditing={run} />
      <FailureNotice message={failure} />
      <Button label={label} busy={busy} onPress={run} />
    </FormProvider>
  );
}

function wayFacts(way: WayOn): string {
  const onTheDay = paidOnTheDay(way.legs);
  const fare = onTheDay.length > 0 && t('rescue.price.onTheDay', { amount: formatPrice(priceOf(onTheDay)) });
  const from = way.choice.afterLegId !== null && t('rescue.from', { place: way.legs[0].fromName });
  return joinFacts(formatTimeRange(way.departAt, way.arriveAt), durationOf(way), from, fare);
}

function OptionRow({
  option,
  isAfresh,
  onPress,
}: {
  option: Option;
  isAfresh: boolean;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {'legs' in option ? (
        <ModeIcon mode={(option.legs.find(({ mode }) => mode !== 'walk') ?? option.legs[0]).mode} size={24} />
      ) : (
        <Icon path={mdiCashRefund} color={colors.muted} />
      )}
      <View style={[styles.head, styles.grow]}>
        <View style={styles.name}>
          <Text bold>
            {'legs' in option ? option.choice.onward && wayName(option.choice.onward) : stopName(option, false)}
          </Text>
          {'legs' in option && (
            <Text variant="caption" tone="muted">
              {wayFacts(option)}
            </Text>
          )}
        </View>
        <Text bold>{priceText(option, isAfresh)}</Text>
      </View>
      <Icon path={mdiChevronRight} color={colors.muted} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picked: { gap: space.sm, borderWidth: 2, borderColor: colors.brand },
  words: { gap: space.xs },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shrink: { flexShrink: 1 },
  grow: { flex: 1 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '45%' },
  rows: { gap: 0, paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
}));
