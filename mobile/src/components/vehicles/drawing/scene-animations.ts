import type { ViewStyle } from 'react-native';

type Keyframe = Pick<ViewStyle, 'opacity' | 'transform'>;

/** A CSS animation of the properties that need no layout pass. */
interface SceneAnimation {
  animationName: Record<string, Keyframe>;
  animationDuration: number;
  animationDelay?: number;
  animationIterationCount?: 'infinite';
  animationTimingFunction?: 'ease-out' | 'ease-in-out';
}

export const ROLL_IN: SceneAnimation = {
  animationName: {
    from: { opacity: 0, transform: [{ translateX: '-70%' }] },
    '45%': { opacity: 1 },
    to: { opacity: 1, transform: [{ translateX: '0%' }] },
  },
  animationDuration: 900,
  animationTimingFunction: 'ease-out',
};

export const LAMP_FADE_IN: SceneAnimation = {
  animationName: { from: { opacity: 0.1 }, '60%': { opacity: 0.1 }, to: { opacity: 1 } },
  animationDuration: 1100,
};

export const LIGHT_SWEEP: SceneAnimation = {
  animationName: {
    from: { opacity: 0, transform: [{ translateX: '-42%' }] },
    '15%': { opacity: 1 },
    '85%': { opacity: 1 },
    to: { opacity: 0, transform: [{ translateX: '42%' }] },
  },
  animationDuration: 2600,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

export const HEADLIGHT_FLASH: SceneAnimation = {
  animationName: { from: { opacity: 0 }, '30%': { opacity: 1 }, to: { opacity: 0 } },
  animationDelay: 400,
  animationDuration: 900,
};

/** Animates from `initialStyle` to the view's own style. */
export function createLiftAnimation(initialStyle: Keyframe): SceneAnimation {
  return {
    animationName: { from: initialStyle },
    animationDuration: 1100,
    animationTimingFunction: 'ease-in-out',
  };
}
