import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gap, PAGE_WIDTH, themedStyles } from '../../theme/index.ts';
import { AppText } from './AppText.tsx';
import { IconButton } from './IconButton.tsx';
import { useTabBarRoom } from './tabBarRoom.ts';

interface FrameProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays in view under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  footRoom?: number;
  scrollRef?: Ref<ScrollView>;
}

/** A scrolling page on paper, clear of the system bars. */
export function Page({ header, footer, footRoom, scrollRef, children }: FrameProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const underStatusBar = { paddingTop: top };
  const contentFoot = { paddingBottom: (footRoom ?? (footer ? 0 : bottom)) + gap.xl };
  const footerFoot = { paddingBottom: Math.max(bottom, gap.md) };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, underStatusBar]}>
      {header && <View style={[styles.column, styles.header]}>{header}</View>}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, contentFoot]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.column, styles.footer, footerFoot]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

interface TabProps extends PropsWithChildren {
  title: string;
  /** Beside the title, or under it where there is no room. */
  mark?: ReactNode;
  actions?: ReactNode;
}

export function TabPage({ title, mark, actions, children }: TabProps): ReactElement {
  const styles = useStyles();
  const header = (
    <>
      <View style={styles.titleAndMark}>
        <AppText role="heading" kind="title">
          {title}
        </AppText>
        {mark}
      </View>
      {actions}
    </>
  );
  return (
    <Page header={header} footRoom={useTabBarRoom()}>
      {children}
    </Page>
  );
}

function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** A page above the tabs, with a way back. */
export function StackPage({
  title,
  ...frame
}: Omit<FrameProps, 'header'> & { title: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const header = (
    <>
      <IconButton raised icon="chevron-back" label={t('common.back')} onPress={goBack} />
      <AppText role="heading" kind="value" style={styles.title}>
        {title}
      </AppText>
    </>
  );
  return <Page header={header} {...frame} />;
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  column: {
    width: '100%',
    maxWidth: PAGE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: gap.gutter,
  },
  header: {
    minHeight: 64,
    paddingVertical: gap.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
  },
  title: { flex: 1 },
  titleAndMark: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gap.sm,
  },
  content: { flexGrow: 1, paddingTop: gap.sm, gap: gap.lg },
  footer: { paddingTop: gap.md, gap: gap.xs },
}));
