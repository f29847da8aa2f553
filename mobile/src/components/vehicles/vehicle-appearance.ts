import type { BodyType, PaintColor, VehicleSummary } from '@/api/schema.generated';

export type DrawableVehicle = Partial<
  Pick<VehicleSummary, 'make' | 'model' | 'bodyType' | 'paintColor'>
>;

/** Each pattern matches whole words of the lowercase make and model, without hyphens. */
const BODY_TYPE_PATTERNS: [BodyType, RegExp][] = [
  ['van', /\b(transit|sprinter|promaster|savana|express|transporter|vito|vivaro|ducato|hiace)\b/],
  [
    'van',
    /\b(sienna|odyssey|caravan|pacifica|carnival|berlingo|caddy|crafter|multivan|touran|kangoo)\b/,
  ],
  ['pickup', /\b(f ?[123]50|ranger|maverick|silverado|colorado|sierra|ram|gladiator|ridgeline)\b/],
  ['pickup', /\b(tacoma|tundra|hilux|frontier|navara|amarok|dmax|l200)\b/],
  ['suv', /\b(rav ?4|highlander|4runner|land cruiser|[ch]rv|pilot|cx ?\d+|rogue|qashqai|xtrail)\b/],
  ['suv', /\b(escape|explorer|kuga|equinox|tahoe|jeep|(land|range) rover|tiguan|model [xy])\b/],
  ['suv', /\b(tucson|santa fe|kona|sportage|sorento|outback|forester|crosstrek|outlander)\b/],
  ['suv', /\b(x[1357]|q[3578]|gl[abces]|xc ?\d0|lexus [nr]x ?\d*)\b/],
  ['hatchback', /\b(golf|polo|fiesta|focus|fit|jazz|yaris|prius|leaf|micra|soul|rio|i[123]0)\b/],
  ['hatchback', /\b(cooper|swift|clio|corsa|astra|bolt|spark|fiat 500)\b/],
  ['motorcycle', /\b(harley(davidson)?|ducati|yamaha|kawasaki|ktm|aprilia|enfield|vespa)\b/],
  ['motorcycle', /\b(cbr? ?\d+[a-z]*|gsx\w*|rebel|gold ?wing)\b/],
  // An estate has no drawing, and the hatchback is the closest.
  ['hatchback', /\b(\d{3}[a-z]* touring|avant|variant|[ck]ombi|estate|wagon)\b/],
];

function suggestBodyType({ make = '', model = '' }: DrawableVehicle): BodyType {
  const name = `${make} ${model}`.toLowerCase().replace(/-/g, '');
  return BODY_TYPE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'sedan';
}

/** Applies the defaults for a missing `bodyType` or `paintColor`. */
export function getAppearance(vehicle: DrawableVehicle = {}): {
  bodyType: BodyType;
  paintColor: PaintColor;
} {
  return {
    bodyType: vehicle.bodyType ?? suggestBodyType(vehicle),
    paintColor: vehicle.paintColor ?? 'silver',
  };
}
