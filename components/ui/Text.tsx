import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { fonts, typeScale, type TextVariant } from '@/lib/theme';

import { PAGE_TEXT_SCALE } from './page';
import { makeStyles } from './theme';

export const MAX_TEXT_SCALE = 2;

type Tone = keyof ReturnType<typeof useTones>;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  bold?: boolean;
  center?: boolean;
  /** Makes it a heading for screen readers: `true` for a section, 1 for the screen's own. */
  heading?: boolean | 1;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  bold = typeScale[variant].bold,
  center,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...(heading && { role: 'heading', 'aria-level': heading === 1 ? 1 : 2 })}
      style={[styles[variant], bold && styles.bold, center && styles.center, tones[tone], style]}
      {...rest}
    />
  );
}

export function textStyle(variant: TextVariant): TextStyle {
  const { size, leading } = typeScale[variant];
  return { fontFamily: fonts.regular, fontSize: size * PAGE_TEXT_SCALE, lineHeight: leading * PAGE_TEXT_SCALE };
}

const styles = StyleSheet.create({
  title: textStyle('title'),
  heading: textStyle('heading'),
  body: textStyle('body'),
  label: textStyle('label'),
  caption: textStyle('caption'),
  bold: { fontFamily: fonts.bold },
  center: { textAlign: 'center' },
});

const useTones = makeStyles(({ colors }) => ({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  brand: { color: colors.brand },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
  success: { color: colors.success },
  onBrand: { color: colors.onBrand },
  onMode: { color: colors.onMode },
}));
