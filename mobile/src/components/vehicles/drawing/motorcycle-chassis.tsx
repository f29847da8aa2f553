import type { ReactElement } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';
import { drawingColors } from '@/constants/theme';

const { rubber, darkMetal, metal, lightMetal } = drawingColors;

/** In painting order. */
const PARTS: Record<string, PathProps> = {
  plateHolder: { d: 'M54 38 L44 47 L41 54', stroke: darkMetal, strokeWidth: 2.5 },
  shockAbsorber: { d: 'M91 70 L101 51', stroke: lightMetal, strokeWidth: 3 },
  swingarm: { d: 'M65 72 L105 64 V73 L65 76Z', fill: metal, stroke: metal },
  engine: { d: 'M100 48 H145 L144 66 Q143 80 132 81 H109 Q100 79 99 69Z', fill: darkMetal },
  coolingFins: {
    d: 'M124 55 L140 59 M123 59 L139 63 M125 63.5 L138 67',
    stroke: metal,
    strokeWidth: 1.4,
  },
  frame: { d: 'M152 33 L112 53 Q103 58 104 72', stroke: rubber, strokeWidth: 4 },
  clutchCover: { d: 'M110 70 a7 7 0 1 0 14 0 a7 7 0 1 0 -14 0', fill: metal, stroke: lightMetal },
  exhaustPipe: {
    d: 'M142 61 Q149 67 145 77 Q142 84 132 84 H108 L97 81',
    stroke: lightMetal,
    strokeWidth: 3,
  },
  muffler: { d: 'M100 79 L74 66 L70 73 L98 84Z', fill: lightMetal, stroke: metal },
  forkTube: { d: 'M174 74 L153 23', stroke: lightMetal, strokeWidth: 3.2 },
  forkSlider: { d: 'M174 74 L167 57', stroke: metal, strokeWidth: 5 },
  handlebar: { d: 'M153 24 L150 18 L143 17 M150 18 L147 9', stroke: metal, strokeWidth: 1.8 },
  gripAndMirror: { d: 'M144 17 L137 16.5 M148 8 L143 7', stroke: metal, strokeWidth: 3.6 },
  seat: {
    d: 'M55 28 Q67 27 77 31 Q91 38 109 34 L106 41 Q88 45 73 37 L53 32Z',
    fill: darkMetal,
    stroke: metal,
    strokeWidth: 0.6,
  },
};

/** The unpainted parts between the wheels and the bodywork. */
export function MotorcycleChassis(): ReactElement {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {Object.entries(PARTS).map(([name, props]) => (
        <Path key={name} {...props} />
      ))}
    </G>
  );
}
