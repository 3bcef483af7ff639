import { useRoute } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { isBarRoute } from '@/navigation/routes';
import { useWayBack } from '@/navigation/useWayBack';
import { TOUCH_TARGET, space } from '@/theme';
import { AppText, DISPLAY_SCALE } from '../AppText';
import { ProfileButton } from '../profile/ProfileButton';
import { TOP_BAR_HEIGHT, TopBar } from './TopBar';

/** A longer title, such as a long client name, uses the smaller `title` text style. */
const MAX_DISPLAY_TITLE_LENGTH = 22;

export interface PageHeading {
  title: string;
  subtitle?: string;
  /** Round buttons that stay in the top corner. The bar's own screens add Profile after them. */
  actions?: ReactNode;
  /** Round buttons beside the large title of a page that has a back button. */
  titleActions?: ReactNode;
  /** Drawn above the title. */
  hero?: ReactNode;
}

interface PageHeader {
  /** Lies over the top of the page. */
  topBar: ReactNode;
  /** Goes first in the page's content. */
  largeTitle: ReactNode;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function usePageHeader({
  title,
  subtitle,
  actions,
  titleActions,
  hero,
}: PageHeading): PageHeader {
  const back = useWayBack();
  const onBar = isBarRoute(useRoute().name);
  const [collapsed, setCollapsed] = useState(false);
  const [actionsWidth, setActionsWidth] = useState(0);

  // With no back button the title shares the bar's line, and content soon slides under its buttons.
  const clearOfBar = back
    ? { paddingTop: TOP_BAR_HEIGHT }
    : { paddingRight: actionsWidth + space.sm };
  const collapsesAt = back ? space.xxl : space.lg;
  const titleKind = title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';
  const caption = subtitle ? (
    <AppText kind="caption" tone="soft">
      {subtitle}
    </AppText>
  ) : null;

  return {
    onScroll: ({ nativeEvent }) => setCollapsed(nativeEvent.contentOffset.y > collapsesAt),
    topBar: (
      <TopBar
        title={title}
        collapsed={collapsed}
        back={back}
        onActionsWidth={setActionsWidth}
        actions={
          <>
            {actions}
            {onBar && <ProfileButton />}
          </>
        }
      />
    ),
    largeTitle: (
      <View style={[styles.heading, clearOfBar]}>
        {hero ? <View style={[styles.hero, !back && styles.heroOnTop]}>{hero}</View> : null}
        <View style={styles.line}>
          <View style={styles.titles}>
            <AppText role="heading" kind={titleKind} maxFontSizeMultiplier={DISPLAY_SCALE}>
              {title}
            </AppText>
            {!titleActions && caption}
          </View>
          {titleActions}
        </View>
        {titleActions ? caption : null}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.sm },
  hero: { paddingBottom: space.lg },
  heroOnTop: { paddingTop: TOP_BAR_HEIGHT - space.sm },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
