import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';

/** A row's subtitle. Each entry of `lines` is truncated to one line, and an empty one is skipped. */
export function CaptionLines({ lines }: { lines: (string | null | undefined)[] }): ReactElement[] {
  return lines.filter(Boolean).map((line, index) => (
    <Text key={index} variant="caption" numberOfLines={1}>
      {line}
    </Text>
  ));
}
