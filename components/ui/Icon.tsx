import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from './theme';

interface Props {
  /** A path from `@mdi/js`. */
  path: string;
  size?: number;
  color?: string;
}

/** Always decoration: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ path, size = 22, color }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={styles.icon}>
      <Path d={path} fill={color ?? colors.ink} />
    </Svg>
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
