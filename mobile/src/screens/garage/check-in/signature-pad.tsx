import { type Dispatch, type ReactElement, type SetStateAction, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StrokeDetector } from '@/components/gestures/gesture-views';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { createSignaturePath, SIGNATURE_SIZE, type Stroke } from './signature-path';

const ASPECT_RATIO = SIGNATURE_SIZE.width / SIGNATURE_SIZE.height;
const MAX_WINDOW_HEIGHT_RATIO = 0.35;

export function SignatureImage({
  path,
  height,
}: {
  path: string;
  height: number | '100%';
}): ReactElement {
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`}
    >
      <Path d={path} fill={colors.text} />
    </Svg>
  );
}

interface SignaturePadProps {
  signerName: string;
  strokes: Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

/** Must be outside any scroll view, whose gesture would compete with a vertical stroke. */
export function SignaturePad({ signerName, strokes, onChange }: SignaturePadProps): ReactElement {
  const [scale, setScale] = useState(1);
  const maxWidth = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO * ASPECT_RATIO;
  return (
    <StrokeDetector
      onBegin={({ x, y }) => onChange((previous) => [...previous, [[x * scale, y * scale]]])}
      onUpdate={({ x, y }) =>
        onChange((previous) => [
          ...previous.slice(0, -1),
          [...(previous.at(-1) ?? []), [x * scale, y * scale]],
        ])
      }
    >
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        onLayout={({ nativeEvent }) => setScale(SIGNATURE_SIZE.width / nativeEvent.layout.width)}
        style={[styles.pad, { maxWidth }]}
      >
        <View style={styles.baseline}>
          <Text variant="caption" numberOfLines={1} isCentered>
            {strokes.length > 0 ? signerName : 'Sign here with your finger'}
          </Text>
        </View>
        <SignatureImage path={createSignaturePath(strokes)} height="100%" />
      </View>
    </StrokeDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    aspectRatio: ASPECT_RATIO,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.switchTrack,
    backgroundColor: colors.surfaceElevated,
  },
  baseline: {
    position: 'absolute',
    right: spacing.xl,
    bottom: spacing.lg,
    left: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.switchTrack,
  },
});
