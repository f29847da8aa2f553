/** All lengths are in the units of `VEHICLE_CANVAS`. */
export interface SceneLayout {
  width: number;
  height: number;
  raisedLiftHeight: number;
}

export const TALL_LAYOUT: SceneLayout = { width: 326, height: 174, raisedLiftHeight: 42 };
export const LOW_LAYOUT: SceneLayout = { width: 326, height: 148, raisedLiftHeight: 24 };
export const WELCOME_LAYOUT: SceneLayout = { ...TALL_LAYOUT, height: 216 };

/** The distance from the scene's lower edge to the ground line. */
export const FLOOR_HEIGHT = 13;
export const LOWERED_LIFT_HEIGHT = 10;

export function toPercentage(length: number, totalLength: number): `${number}%` {
  return `${(length / totalLength) * 100}%`;
}
