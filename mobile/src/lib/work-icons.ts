import type { SolidIconName } from '@/constants/icon-names';

/**
 * Ordered by priority: "brake fluid" matches the brake pattern before the fluid pattern. The German
 * keywords mostly have no word boundary, because they occur inside compounds such as "Winterreifen".
 */
const ICON_PATTERNS: [RegExp, SolidIconName][] = [
  [/\b(diagnos|scan|check engine|warning light)|fehlerspeicher/i, 'laptop-code'],
  [
    /\b((head|tail)?(lights?|lamps?)\b|bulb)|scheinwerfer|leuchte|birne|(glüh|signal)lampe/i,
    'lightbulb',
  ],
  [/\b(brak|rotor|call?iper)|brems/i, 'compact-disc'],
  [
    /\b(t[iy]res?\b|wheel|alignment|puncture)|reifen|räder|felge|\brad(wechsel|lager)|achsvermess|auswucht/i,
    'circle-dot',
  ],
  [/\b(oil\b(?! filter)|lube)|(öl|\boel|motoroel)(?!.?filter)/i, 'oil-can'],
  [/filter/i, 'filter'],
  [/\b(batter|alternator|starter)|batterie|lichtmaschine|anlasser/i, 'car-battery'],
  [/\b(a\/?c\b|air.?con|refrigerant)|klima/i, 'snowflake'],
  [/\b(cool|radiator|thermostat|antifreeze)|kühl|frostschutz|wasserpumpe/i, 'temperature-half'],
  [/\b(spark|ignition|electric|fuse|wiring)|zünd|glühkerze|elektri|\bsicherung/i, 'bolt'],
  [
    /\b(suspension|shock|strut|steering)|stoßdämpfer|fahrwerk|querlenker|lenkung|spurstange/i,
    'arrows-up-down',
  ],
  [
    /\b(transmission|gearbox|clutch|belt|timing)|getriebe|kupplung|riemen|steuerkette|schwungrad/i,
    'gears',
  ],
  [/\b(exhaust|muffler|emission)|auspuff|abgas|katalysator/i, 'smog'],
  [/\b(fuel|injector)|kraftstoff|einspritz/i, 'gas-pump'],
  [/\b(wiper|fluid|wash\b)|wischer|flüssigkeit|wäsche/i, 'droplet'],
  [/\b(inspect|safety|mot\b)|inspektion|tüv|hauptuntersuchung|\bhu\b/i, 'clipboard-check'],
];

/** Returns the icon of the first keyword pattern that matches `text`, or `defaultIcon`. */
export function getWorkIcon(text: string, defaultIcon: SolidIconName = 'wrench'): SolidIconName {
  return ICON_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? defaultIcon;
}
