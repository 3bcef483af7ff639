import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { readingColumn, space } from '@/theme';
import { PageFrame } from './page/PageFrame';
import { usePageHeader, type PageHeading } from './page/usePageHeader';
import { usePullToRefresh } from './page/usePullToRefresh';

export interface FixedPageProps extends PageHeading {
  /** The page's main buttons, which stay in view and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

interface PageProps extends FixedPageProps {
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

/** A page that scrolls, with margins at its sides and a gap between its children. */
export function Page({ footer, onRefresh, scrollRef, children, ...heading }: PageProps): ReactNode {
  const { topBar, largeTitle, onScroll } = usePageHeader(heading);
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <PageFrame footer={footer}>
      {topBar}
      <ScrollView
        ref={scrollRef}
        onScroll={onScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {largeTitle}
        {children}
      </ScrollView>
    </PageFrame>
  );
}

/** A page whose children fill it from edge to edge and do their own scrolling. */
export function FixedPage({ footer, children, ...heading }: FixedPageProps): ReactNode {
  const { topBar, largeTitle } = usePageHeader(heading);
  return (
    <PageFrame footer={footer}>
      {topBar}
      <View style={styles.fixed}>
        <View style={styles.fixedTitle}>{largeTitle}</View>
        {children}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    ...readingColumn,
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.xl,
  },
  fixed: { ...readingColumn, flex: 1 },
  fixedTitle: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
