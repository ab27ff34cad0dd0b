import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/lib/theme';

import { SampleNotice } from '../feedback/SampleNotice';
import { PANEL_WIDTH, useLayout } from '../ui/layout';
import { usePage } from '../ui/page';
import { makeStyles } from '../ui/theme';
import { Header, type HeaderProps } from './Header';

interface Props extends HeaderProps {
  children: ReactNode;
  /** Says what is sample data. It stays under the header while the content scrolls. */
  sample?: string | null;
  /** The main action, in a bar that stays above the keyboard. */
  footer?: ReactNode;
  /** Above the content on a phone, and beside it on a wide screen. */
  map?: ReactNode;
  /** On a phone, the map comes before the header, and both scroll away. */
  mapLeads?: boolean;
  /** The content is words alone, so the keyboard needs a stop from which to scroll it. */
  wordsOnly?: boolean;
  /** The tab bar already keeps the content clear of the home bar. */
  inTabs?: boolean;
  /** Content that comes last, under a `heading` that stays in sight while it scrolls. */
  headed?: { heading: ReactNode; content: ReactNode };
  /** When it changes, the content is new, and is shown from its top. */
  contentKey?: unknown;
}

const MAP_SHARE_OF_HEIGHT = 0.3;
const COLUMN_WIDTH = 640;
/** With large text, or on a phone held sideways, a fixed header would leave little room for anything else. */
const LEAST_HEIGHT_FOR_FIXED_HEAD = 520;

export function Screen(props: Props): ReactElement {
  const { children, sample, footer, map, mapLeads, wordsOnly, inTabs, headed, contentKey, ...header } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { wide, textScale } = useLayout();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottom = inTabs ? 0 : insets.bottom;
  const beside = wide && Boolean(map);
  const band = map && !beside ? <View style={{ height: height * MAP_SHARE_OF_HEIGHT }}>{map}</View> : null;
  const headScrolls = (mapLeads && !beside) || height / textScale < LEAST_HEIGHT_FOR_FIXED_HEAD;
  const head = (
    <>
      <Header {...header} />
      {sample && <SampleNotice text={sample} />}
    </>
  );
  const page = usePage(t('common.pageTitle', { title: header.title }));
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (contentKey !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);

  return (
    <View ref={page} role="main" style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={beside ? [styles.panel, { width: PANEL_WIDTH * textScale }] : styles.fill}
      >
        <View style={[styles.statusBar, { height: insets.top }]} />
        {!headScrolls && head}
        <ScrollView
          ref={scroller}
          stickyHeaderIndices={headed && !headScrolls ? [1] : undefined}
          tabIndex={wordsOnly || headScrolls ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, !footer && { paddingBottom: bottom }]}
        >
          <View style={!headed && styles.grow}>
            {mapLeads && band}
            {headScrolls && head}
            {!mapLeads && band}
            <View style={[styles.column, styles.content]}>{children}</View>
          </View>
          {headed && (
            <View style={styles.pinned}>
              <View style={[styles.column, styles.actions]}>{headed.heading}</View>
            </View>
          )}
          {headed && <View style={[styles.column, styles.content, styles.beneath]}>{headed.content}</View>}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}>
            <View style={[styles.column, styles.actions]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {beside && <View style={styles.fill}>{map}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  fill: { flex: 1 },
  statusBar: { backgroundColor: colors.surface },
  grow: { flexGrow: 1 },
  panel: { maxWidth: '60%', borderRightWidth: 1, borderRightColor: colors.line },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.md, padding: space.md },
  pinned: { backgroundColor: colors.ground },
  beneath: { paddingTop: 0 },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  actions: { gap: space.sm, paddingHorizontal: space.md },
}));
