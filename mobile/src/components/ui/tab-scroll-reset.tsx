import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, use } from 'react';

interface TabScrollResetProps {
  scrollRef: Parameters<typeof useScrollToTop>[0];
}

function TabPressListener({ scrollRef }: TabScrollResetProps): null {
  useScrollToTop(scrollRef);
  return null;
}

/** Scrolls `scrollRef` to the top when the focused tab is pressed. */
export function TabScrollReset(props: TabScrollResetProps): ReactElement | null {
  // `useScrollToTop` throws outside a navigator, where the loading and update screens render.
  return use(BottomTabBarHeightContext) === undefined ? null : <TabPressListener {...props} />;
}
