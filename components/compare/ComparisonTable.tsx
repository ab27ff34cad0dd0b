import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import type { Assessment } from '@/lib/domain/comparison/assessment';
import { delayTexts } from '@/lib/format/card';
import { optionLetter } from '@/lib/format/comparison';
import { wayName } from '@/lib/format/journey';
import type { TableRow } from '@/lib/format/table-cells';
import { space } from '@/lib/theme';

import { Touchable } from '../controls/Touchable';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/layout';
import { makeStyles } from '../ui/theme';
import { OptionHeading } from './OptionHeading';

interface Props {
  options: readonly Assessment[];
  rows: readonly TableRow[];
  outlookPending: boolean;
  onShowWorking: (option: Assessment) => void;
}

/** The narrowest that a column of values may be, at normal text size. */
const LEAST_COLUMN_WIDTH = 84;
const NAME_WIDTH = 100;

/** As room runs out, each row's name moves above its values, and then the values go one under another. */
function useColumns(count: number): { stacked: boolean; nameStyle: ViewStyle; cellStyle: ViewStyle } {
  const styles = useStyles();
  const { contentWidth, textScale } = useLayout();
  const room = contentWidth / textScale;
  const stacked = room < count * LEAST_COLUMN_WIDTH;
  return {
    stacked,
    nameStyle:
      room >= NAME_WIDTH + count * LEAST_COLUMN_WIDTH
        ? { width: NAME_WIDTH * textScale, paddingRight: space.sm }
        : styles.whole,
    cellStyle: stacked ? styles.whole : styles.cell,
  };
}

/** The table's headings for the eye. They stand outside it, so that a screen can keep them in sight. */
export function TableHeadings({ options }: Pick<Props, 'options'>): ReactElement {
  const styles = useStyles();
  const { stacked, nameStyle, cellStyle } = useColumns(options.length);
  return (
    <View aria-hidden style={[styles.row, stacked && styles.spaced]}>
      <View style={nameStyle} />
      {options.map(({ journey }, index) => (
        <View key={journey.id} style={cellStyle}>
          <OptionHeading index={index} journey={journey} />
        </View>
      ))}
    </View>
  );
}

export function ComparisonTable({ options, rows, outlookPending, onShowWorking }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { stacked, nameStyle, cellStyle } = useColumns(options.length);

  function cell({ label, cells, hasWorking: working }: TableRow, index: number): ReactElement {
    const option = options[index];
    const letter = optionLetter(index);
    const { text, best } = cells[index];
    const value = text ?? t(outlookPending ? 'compare.cells.pending' : 'compare.cells.notKnown');
    const plain = t('compare.cell', { row: label, letter, value });
    const spoken = best ? t('compare.bestCell', { cell: plain }) : plain;
    const content = (
      <View style={styles.value}>
        {stacked && (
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
            style={!stacked && styles.target}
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
      <View role="row" style={styles.unseen}>
        <View role="cell" />
        {options.map((option, index) => (
          <Text key={option.journey.id} role="columnheader">
            {[optionLetter(index), wayName(option.journey), ...delayTexts(option)].join(', ')}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View key={row.label} role="row" style={styles.row}>
          <View role="rowheader" style={nameStyle}>
            <Text variant="label" tone="muted">
              {row.label}
            </Text>
          </View>
          {row.cells.map((_, index) => cell(row, index))}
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
  unseen: { height: 1, opacity: 0, overflow: 'hidden' },
  spaced: { rowGap: space.xs },
  whole: { width: '100%' },
  cell: { flex: 1, paddingRight: 6 },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flexShrink: 1 },
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
  target: { marginVertical: -7 },
}));
