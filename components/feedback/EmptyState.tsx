import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/lib/theme';

import { Button, type Action } from '../controls/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { makeStyles, useTheme } from '../ui/theme';

interface Props {
  icon: string;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon path={icon} size={34} color={colors.brand} />
      </View>
      <View accessible role="status" aria-live="polite" style={styles.words}>
        <Text variant="heading" center>
          {title}
        </Text>
        {message ? (
          <Text center tone="muted">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg, padding: space.lg },
  disc: { padding: space.lg, borderRadius: radius.pill, backgroundColor: colors.tint },
  words: { gap: space.xs, width: '100%', maxWidth: 380 },
  action: { minWidth: 180, maxWidth: '100%' },
}));
