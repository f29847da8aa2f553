import { createContext, type ReactElement, type Ref, useContext } from 'react';
import { View, type ViewProps } from 'react-native';

export const OverlayHeaderContext = createContext<Ref<View>>(null);

/** The text that receives the screen reader's focus when its overlay becomes the top one. */
export function OverlayHeader(props: ViewProps): ReactElement {
  const headerRef = useContext(OverlayHeaderContext);
  return <View ref={headerRef} accessible {...props} />;
}
