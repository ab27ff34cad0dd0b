import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import { comparisonRows, type RowName } from '@/lib/domain/comparison/table';
import type { JourneyQuery } from '@/lib/domain/journey/query';
import { optionLetter } from '@/lib/format/comparison';
import { wayName } from '@/lib/format/journey';
import { CELLS } from '@/lib/format/table-cells';
import { space } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { makeStyles } from '../ui/theme';
import { OptionHeading } from './OptionHeading';

interface Props {
  options: readonly Assessment[];
  timeType: JourneyQuery['timeType'];
  outlookFailed: boolean;
  onShowWorking: (option: Assessment) => void;
}

const HAS_WORKING: readonly RowName[] = ['price', 'co2'];
/** The narrowest that a column of values may be, at normal text size. */
const LEAST_COLUMN_WIDTH = 84;
const NAME_WIDTH = 100;

/** As room runs out, each row's name moves above its values, and then the values go one under another. */
function useArrangement(count: number): 'columns' | 'nameAbove' | 'stacked' {
  const { contentWidth, textScale } = useLayout();
  const room = contentWidth / textScale;
  if (room >= NAME_WIDTH + count * LEAST_COLUMN_WIDTH) return 'columns';
  return room >= count * LEAST_COLUMN_WIDTH ? 'nameAbove' : 'stacked';
}

export function ComparisonTable({ options, timeType, outlookFailed, onShowWorking }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { textScale } = useLayout();
  const arrangement = useArrangement(options.length);
  const startMs = Math.min(...options.map(({ departMs }) => departMs));
  const nameStyle: ViewStyle = arrangement === 'columns' ? { width: NAME_WIDTH * textScale } : styles.whole;
  const cellStyle = arrangement === 'stacked' ? styles.whole : styles.cell;

  function cell(name: RowName, index: number, best: boolean): ReactElement {
    const option = options[index];
    const letter = optionLetter(index);
    const text = CELLS[name](option, startMs);
    const value = text ?? t(outlookFailed ? 'compare.cells.notKnown' : 'compare.cells.pending');
    const plain = t('compare.cell', { row: t(`compare.rows.${name}`), letter, value });
    const spoken = best ? t('compare.bestCell', { cell: plain }) : plain;
    const working = HAS_WORKING.includes(name);
    const content = (
      <View style={styles.value}>
        {arrangement === 'stacked' && (
          <Text variant="label" bold>
            {letter}
          </Text>
        )}
        <Text
          variant="label"
          bold={best}
          tone={best ? 'brand' : text ? 'ink' : 'muted'}
          style={[styles.words, working && styles.link]}
        >
          {best ? t('compare.best', { value }) : value}
        </Text>
      </View>
    );
    return (
      <View key={letter} role="cell" accessible={!working} aria-label={spoken} style={cellStyle}>
        {working ? (
          <Touchable
            aria-label={`${spoken}. ${t('journey.working.show')}`}
            onPress={() => onShowWorking(option)}
            style={arrangement !== 'stacked' && styles.target}
          >
            {content}
          </Touchable>
        ) : (
          content
        )}
      </View>
    );
  }

  return (
    <View role="table" aria-label={t('compare.tableLabel')}>
      <View role="row" style={[styles.row, arrangement === 'stacked' && styles.spaced]}>
        <View role="cell" style={nameStyle} />
        {options.map(({ journey }, index) => (
          <View
            key={journey.id}
            accessible
            role="columnheader"
            aria-label={t('compare.option', { letter: optionLetter(index), way: wayName(journey) })}
            style={cellStyle}
          >
            <OptionHeading letter={optionLetter(index)} journey={journey} />
          </View>
        ))}
      </View>
      {comparisonRows(options, timeType).map(({ name, best }) => (
        <View key={name} role="row" style={styles.row}>
          <View role="rowheader" style={nameStyle}>
            <Text variant="label" tone="muted">
              {t(`compare.rows.${name}`)}
            </Text>
          </View>
          {best.map((isBest, index) => cell(name, index, isBest))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 7,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  spaced: { rowGap: space.xs },
  whole: { width: '100%' },
  cell: { flex: 1, paddingRight: 6 },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flexShrink: 1 },
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  target: { marginVertical: -7 },
}));
