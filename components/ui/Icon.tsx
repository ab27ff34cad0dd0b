import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PAGE_TEXT_SCALE } from './page';
import { useTheme } from './theme';

interface Props {
  /** A path from `@mdi/js`. */
  path: string;
  size?: number;
  color?: string;
}

/** Icons grow with the text, but less, so that they still fit their targets. */
const MOST_GROWTH = 1.4;

/** Always decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ path, size = 22, color }: Props): ReactElement {
  const { colors } = useTheme();
  const side = size * Math.min(MOST_GROWTH, Math.max(1, PixelRatio.getFontScale() * PAGE_TEXT_SCALE));
  return (
    <Svg width={side} height={side} viewBox="0 0 24 24" aria-hidden style={styles.icon}>
      <Path d={path} fill={color ?? colors.ink} />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
