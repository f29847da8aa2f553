import type { BodyType } from '@/api/schema.generated';

/** The coordinate system of every shape. Vehicles face right. */
export const VEHICLE_CANVAS = { width: 240, height: 100, groundY: 96 } as const;

export interface Point {
  x: number;
  y: number;
}

/** The strings are SVG path data. */
interface VehicleShape {
  body: string;
  glass: string;
  seams: string;
  headlight: string;
  headlightCenter: Point;
  taillight: string;
  wheels: { rearX: number; frontX: number; radius: number };
  doors?: { handles: string; mirror: Point };
}

export const VEHICLE_SHAPES: Record<BodyType, VehicleShape> = {
  sedan: {
    body: 'M9 70 L10 56 Q11 50 18 49 L42 47 C58 37 74 29 98 28 H118 C138 28 152 37 168 48 C192 50 214 54 225 59 Q233 63 233 71 V76 Q233 80 228 80 H207.5 A19.5 19.5 0 1 0 168.5 80 H74.5 A19.5 19.5 0 1 0 35.5 80 L15 78 Q9 77 9 70Z',
    glass:
      'M55 47 C69 38 80 33 98 32.5 H103 L105 49 Z M108 32.5 H118 C134 32.5 146 40 157 50 L110 49 Z',
    seams: 'M107.5 51 V77 M161 52 Q164 64 161 77 M62 50 Q66 58 74 64',
    headlight: 'M211 57 Q224 60 229 65 L216 64 Q211 62 211 57Z',
    headlightCenter: { x: 221, y: 62 },
    taillight: 'M10.5 53 H26 Q24 59 10 59Z',
    wheels: { rearX: 55, frontX: 188, radius: 16 },
    doors: { handles: 'M71 55 h7 M115 56 h7', mirror: { x: 151, y: 46 } },
  },
  hatchback: {
    body: 'M24 70 L26 54 Q27 50 30 47 L45 31 L42 28 C64 24 98 24 116 25 C136 26 150 37 166 48 C186 50 203 55 211 60 Q218 64 218 71 V76 Q218 80 213 80 H199.5 A19.5 19.5 0 1 0 160.5 80 H78.5 A19.5 19.5 0 1 0 39.5 80 L30 78 Q24 77 24 70Z',
    glass:
      'M50 45 L61 31 Q80 29 100 29 L102 48 Z M105 29 L116 29.5 C132 30 144 40 155 50 L107 48.5 Z',
    seams: 'M104.5 51 V77 M157 52 Q160 62 157 72',
    headlight: 'M197 56 Q209 60 214 65 L202 64 Q197 62 197 56Z',
    headlightCenter: { x: 206, y: 61 },
    taillight: 'M28 50 H42 Q40 57 25.7 57Z',
    wheels: { rearX: 59, frontX: 180, radius: 16 },
    doors: { handles: 'M69 53 h7 M112 55 h7', mirror: { x: 149, y: 46 } },
  },
  suv: {
    body: 'M12 66 L13 47 Q14 43 17 40 L30 20 L27 17 C56 13 100 13 122 14 C140 15 152 27 167 39 C190 40 212 43 222 47 Q230 50 230 59 V71 Q230 77 223 77 H207 A22 22 0 1 0 163 77 H78 A22 22 0 1 0 34 77 L19 75 Q12 74 12 66Z',
    glass:
      'M31 37 L41 21 L62 19.5 L60 38 Z M67 19 Q86 18 104 18 L106 40 L65 38.5 Z M109 18 L122 18.5 C136 19 146 30 156 41 L111 40 Z',
    seams: 'M108.5 42 V74 M159 43 Q162 54 160 68 M62 41 Q64 49 70 54',
    headlight: 'M206 46 Q220 48 227 53 L212 53 Q207 51 206 46Z',
    headlightCenter: { x: 218, y: 50 },
    taillight: 'M14.5 43 H31 Q29 50 13 50Z',
    wheels: { rearX: 56, frontX: 185, radius: 18 },
    doors: { handles: 'M72 46 h7 M116 47 h7', mirror: { x: 150, y: 37 } },
  },
  pickup: {
    body: 'M5 68 V43 Q5 40 8 40 H78 L81 18 Q82 13 88 13 H138 Q147 13 152 19 L172 39 L222 42 Q234 43 235 52 V70 Q235 76 229 76 H216 A22 22 0 1 0 172 76 H74 A22 22 0 1 0 30 76 L10 74 Q5 73 5 68Z',
    glass:
      'M87 38 L89 21 Q89.5 18 93 18 H116 V39 Z M121 18 H137 Q144 18 148 23 L163 41 L121 39.5 Z',
    seams: 'M79 41 V72 M118.5 42 V73 M167 43 V73',
    headlight: 'M221 46 L233 47.5 L235 56 H224 Q221 52 221 46Z',
    headlightCenter: { x: 229, y: 51 },
    taillight: 'M5 44 H12 V58 H5Z',
    wheels: { rearX: 52, frontX: 194, radius: 18 },
    doors: { handles: 'M89 47 h7 M126 47 h7', mirror: { x: 156, y: 36 } },
  },
  van: {
    body: 'M9 74 L11 12 Q11 5 19 5 H152 Q164 5 171 13 L196 42 C210 46 222 50 226 55 Q231 60 231 68 V76 Q231 80 226 80 H209.5 A19.5 19.5 0 1 0 170.5 80 H73.5 A19.5 19.5 0 1 0 34.5 80 H15 Q9 80 9 74Z',
    glass: 'M141 15 H158 Q164 15 168 20 L186 45 L141 41 Z',
    seams: 'M136 11 V77 M80 11 V77 M18 44 H76',
    headlight: 'M208 49 Q222 53 227 60 L214 59 Q209 56 208 49Z',
    headlightCenter: { x: 219, y: 56 },
    taillight: 'M10 44 H16 V64 H9.4Z',
    wheels: { rearX: 54, frontX: 190, radius: 16 },
    doors: { handles: 'M123 50 h7 M143 50 h7', mirror: { x: 178, y: 39 } },
  },
  motorcycle: {
    body: 'M45 30 L74 35 Q88 42 106 39 C112 27 126 23 140 26 Q150 28 154 35 L157 47 L146 58 L137 51 Q122 53 111 49 L97 58 Q85 48 70 45 L48 37Z M157 22 Q170 25 177 37 L172 46 L162 42Z M154 56 A27 27 0 0 1 195 56 L189 56 A23.5 23.5 0 0 0 157 58Z',
    glass: 'M158 22 L157 12 Q165 17 169 27Z',
    seams: 'M107 41 L111 49 M119 39 Q134 34 150 39 L137 51',
    headlight: 'M167 33 L176.5 37 L173 43.5 Q168 40 167 33Z',
    headlightCenter: { x: 173, y: 38 },
    taillight: 'M45 30 L55 32 Q53 37 48 37Z',
    wheels: { rearX: 66, frontX: 174, radius: 22 },
  },
};
