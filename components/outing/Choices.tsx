import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { assess } from '@/lib/domain/comparison/assessment';
import type { JourneyOption } from '@/lib/domain/journey/journey';
import type { Choice, Direction } from '@/lib/domain/outing/outing';
import { formatPrice } from '@/lib/format/amounts';
import { delayTexts } from '@/lib/format/card';
import { durationText, joinFacts, wayName } from '@/lib/format/journey';
import { wayTimes } from '@/lib/format/outing';

import { Touchable } from '../controls/Touchable';
import { ListHeading } from '../screen/ListHeading';
import { Text } from '../ui/Text';
import { Rows, rowStyles } from './Rows';

interface Props {
  held: JourneyOption;
  direction: Direction;
  /** In Best order. */
  choices: readonly Choice[];
  onChoose: (journey: JourneyOption) => void;
}

/** Every other departure of the way in hand, and the best of each other way. */
export function Choices({ held, direction, choices, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const others = choices.filter(({ journey }) => journey.id !== held.id);
  const nameOf = ({ journey }: Choice): string => wayName(journey);
  const times = others
    .filter((choice) => nameOf(choice) === wayName(held))
    .sort((a, b) => Date.parse(a.journey.departAt) - Date.parse(b.journey.departAt));
  const ways = others.filter(
    (choice) => !times.includes(choice) && others.find((other) => nameOf(other) === nameOf(choice)) === choice,
  );

  function row({ journey, price }: Choice): ReactElement {
    const option = assess(journey);
    return (
      <Touchable key={journey.id} onPress={() => onChoose(journey)} style={rowStyles.row}>
        <View style={rowStyles.words}>
          <View style={rowStyles.apart}>
            <Text bold style={rowStyles.lead}>
              {wayTimes(option, Date.parse(held.departAt))}
            </Text>
            <Text bold>{formatPrice(price)}</Text>
          </View>
          <Text variant="label" tone="muted">
            {joinFacts(wayName(journey), durationText(option), ...delayTexts(option))}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      {times.length > 0 && <Rows>{times.map(row)}</Rows>}
      {ways.length > 0 && <ListHeading text={t(`outing.choices.ways.${direction}`)} />}
      {ways.length > 0 && <Rows>{ways.map(row)}</Rows>}
      <Text variant="label" tone="muted">
        {t(others.length > 0 ? 'outing.choices.hint' : 'outing.choices.none')}
      </Text>
    </>
  );
}
