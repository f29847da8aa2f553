import type { ReactElement } from 'react';
import { SheetPanel } from '@/components/gestures/gesture-views';
import { Overlay } from './overlay';
import type { SheetPanelProps } from './sheet-panel';

export type BottomSheetProps = SheetPanelProps;

/** Open while it is mounted. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  return (
    <Overlay label={props.title} position="flex-end" onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}
