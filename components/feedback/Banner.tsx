import { mdiAlertCircleOutline, mdiAlertOutline, mdiCheckCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/lib/theme';

import { Button, type Action } from '../controls/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { MESSAGE_TONES, type MessageTone } from '../ui/tones';

interface Props {
  tone?: MessageTone;
  icon?: string;
  title?: string;
  message?: string;
  action?: Action;
  dismiss?: Action;
}

const ICONS: Record<MessageTone, string> = {
  info: mdiInformationOutline,
  neutral: mdiInformationOutline,
  warning: mdiAlertOutline,
  danger: mdiAlertCircleOutline,
  success: mdiCheckCircleOutline,
};

export function Banner({ tone = 'info', icon = ICONS[tone], title, message, action, dismiss }: Props): ReactElement {
  const { colors } = useTheme();
  const { text, ground } = MESSAGE_TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[ground] }]}>
      <View accessible role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.main}>
        <Icon path={icon} size={20} color={colors[text]} />
        <View style={styles.words}>
          {title ? (
            <Text variant="label" bold tone={text}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="label">{message}</Text> : null}
        </View>
      </View>
      <View style={styles.actions}>
        {dismiss && <Button kind="quiet" {...dismiss} />}
        {action && <Button kind="quiet" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 200, flexDirection: 'row', gap: space.sm, paddingVertical: 10 },
  words: { flex: 1 },
  actions: { flexDirection: 'row', marginLeft: 'auto', maxWidth: '100%' },
  action: { flexShrink: 1 },
});
