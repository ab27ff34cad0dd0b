import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/lib/theme';

import { Text } from '../ui/Text';
import { PANEL_WIDTH, useLayout } from '../ui/layout';
import { usePage } from '../ui/page';
import { makeStyles } from '../ui/theme';
import { TapShield } from './TapShield';

interface Props {
  /** Given the points at its top and bottom that the status bar and the form cover. */
  map: (covered: { top: number; bottom: number }) => ReactNode;
  children: ReactNode;
  /** Stays in reach while the form scrolls. */
  footer: ReactNode;
  /** Goes above the form, and is scrolled into view when it appears. */
  alert: ReactNode;
}

const CORNER = 20;
/** Large text needs more of the height for the form. */
const LEAST_MAP_SHARE = { usual: 0.28, largeText: 0.18 };

/** On a phone, the form is a sheet over the foot of the map. On a wide screen, they sit side by side. */
export function PlanLayout({ map, children, footer, alert }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wide, textScale, largeText } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const alerting = Boolean(alert);
  const page = usePage(t('common.pageTitle', { title: t('plan.title') }));
  useEffect(() => {
    if (alerting) scroller.current?.scrollTo({ y: 0 });
  }, [alerting]);

  return (
    <View ref={page} role="main" style={[styles.screen, wide && styles.beside]}>
      <View
        style={[
          wide ? [styles.panel, { width: PANEL_WIDTH * textScale, paddingTop: top }] : styles.sheet,
          { paddingLeft: left, paddingRight: wide ? 0 : right },
        ]}
      >
        <ScrollView ref={scroller} style={styles.scroller} contentContainerStyle={styles.form}>
          <Text variant="title" heading={1} style={wide ? styles.title : styles.unseen}>
            {t('plan.title')}
          </Text>
          {alert}
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
      <View
        style={[styles.map, !wide && { minHeight: top + height * LEAST_MAP_SHARE[largeText ? 'largeText' : 'usual'] }]}
      >
        {map({ top, bottom: wide ? 0 : CORNER })}
      </View>
      <TapShield />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The form comes first for the keyboard and screen readers, although the map is drawn above it.
  screen: { flex: 1, flexDirection: 'column-reverse', backgroundColor: colors.surface },
  beside: { flexDirection: 'row' },
  map: { flex: 1 },
  sheet: {
    flexShrink: 1,
    zIndex: 1,
    marginTop: -CORNER,
    paddingTop: space.md,
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
    backgroundColor: colors.surface,
    boxShadow: '0 -2px 10px rgba(0, 0, 0, 0.12)',
  },
  panel: { maxWidth: '60%', borderRightWidth: 1, borderRightColor: colors.line },
  scroller: { flexGrow: 0, flexShrink: 1 },
  form: { gap: space.sm, paddingHorizontal: space.md },
  title: { paddingTop: space.lg, paddingBottom: space.xs },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.01 },
  footer: { gap: 6, paddingHorizontal: space.md, paddingVertical: space.sm },
}));
