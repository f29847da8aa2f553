import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '@/components/ui/layout';
import { useIsWideWindow } from '@/hooks/use-is-wide-window';
import { AreaSideMenu } from './area-side-menu';

function StackSideMenu(): ReactElement {
  const activeRoute = useNavigationState(({ routes }) => {
    const tabState = routes[0]?.state;
    return routes.find(({ name }) => name === 'Settings') ?? tabState?.routes[tabState.index ?? 0];
  });
  return <AreaSideMenu activeRoute={activeRoute} />;
}

/**
 * Adds the side menu to a stack screen in a wide window. The menu is part of the screen, so the
 * screen's sheets and dialogs cover it.
 */
export function SideMenuLayout({ children }: { children: ReactNode }): ReactElement {
  const isWide = useIsWideWindow();
  return (
    <Row gap="none" align="stretch" isFlexible>
      {isWide && <StackSideMenu />}
      <Column gap="none" isFlexible>
        {children}
      </Column>
    </Row>
  );
}
