import type { SolidIconName } from '@/constants/icon-names';

/** Ordered by priority: "brake fluid" matches the brake pattern before the fluid pattern. */
const ICON_PATTERNS: [RegExp, SolidIconName][] = [
  [/\b(diagnos|scan|check engine|warning light)/i, 'laptop-code'],
  [/\b((head|tail)?(lights?|lamps?)\b|bulb)/i, 'lightbulb'],
  [/\b(brak|rotor|call?iper)/i, 'compact-disc'],
  [/\b(t[iy]res?\b|wheel|alignment|puncture)/i, 'circle-dot'],
  [/\b(oil\b(?! filter)|lube)/i, 'oil-can'],
  [/\bfilter/i, 'filter'],
  [/\b(batter|alternator|starter)/i, 'car-battery'],
  [/\b(a\/?c\b|air.?con|refrigerant)/i, 'snowflake'],
  [/\b(cool|radiator|thermostat|antifreeze)/i, 'temperature-half'],
  [/\b(spark|ignition|electric|fuse|wiring)/i, 'bolt'],
  [/\b(suspension|shock|strut|steering)/i, 'arrows-up-down'],
  [/\b(transmission|gearbox|clutch|belt|timing)/i, 'gears'],
  [/\b(exhaust|muffler|emission)/i, 'smog'],
  [/\b(fuel|injector)/i, 'gas-pump'],
  [/\b(wiper|fluid|wash\b)/i, 'droplet'],
  [/\b(inspect|safety)/i, 'clipboard-check'],
];

/** Returns the icon of the first keyword pattern that matches `text`, or `defaultIcon`. */
export function getWorkIcon(text: string, defaultIcon: SolidIconName = 'wrench'): SolidIconName {
  return ICON_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? defaultIcon;
}
