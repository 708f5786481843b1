export type AssistantExpression = 'curious' | 'sceptical' | 'thinking' | 'asleep';

/** An SVG path. It is filled first, then stroked with round caps and joins. */
export interface ArtworkShape {
  path: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

interface AssistantHead {
  /** Clockwise, about `headRotationOrigin`. */
  rotationDegrees: number;
  shapes: ArtworkShape[];
}

export const headViewBox = { x: 24, y: 4, size: 152 };
export const figureViewBox = { x: 0, y: 8, size: 200 };
export const headRotationOrigin = { x: 100, y: 100 };

const palette = {
  outline: '#2B2622',
  primary: '#A9764F',
  secondary: '#8A5C3B',
  light: '#F8ECD6',
  mouth: '#7A3B32',
  stone: '#3F9C80',
  stoneHighlight: '#D6F0E4',
  eyeHighlight: '#FFFFFF',
};

function createOutlinedShape(path: string, fill?: string): ArtworkShape {
  return { path, fill, stroke: palette.outline, strokeWidth: 3 };
}

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function createEye(x: number, y: number): ArtworkShape[] {
  return [
    { path: createCirclePath(x, y, 5.4), fill: palette.outline },
    { path: createCirclePath(x + 1.8, y - 1.9, 1.7), fill: palette.eyeHighlight },
  ];
}

const headPath = 'M100 30c-36 0-58 22-58 52 0 27 24 44 58 44s58-17 58-44c0-30-22-52-58-52z';

function createHead(rotationDegrees: number, expressionShapes: ArtworkShape[]): AssistantHead {
  return {
    rotationDegrees,
    shapes: [
      createOutlinedShape(createCirclePath(49, 56, 10.5), palette.secondary),
      createOutlinedShape(createCirclePath(151, 56, 10.5), palette.secondary),
      { path: headPath, fill: palette.primary },
      {
        path: 'M43 90c14-6 28-4 38-9 7-4 11-9 19-9s12 5 19 9c10 5 24 3 38 9-4 22-26 36-57 36s-53-14-57-36z',
        fill: palette.light,
      },
      createOutlinedShape(headPath),
      ...expressionShapes,
      createOutlinedShape('M100 94v6c-3 8-17 9-23 1M100 100c3 8 17 9 23 1'),
      createOutlinedShape('M88 83c4-4 20-4 24 0 3 4-6 12-12 12s-15-8-12-12z', palette.outline),
      {
        path: 'M70 94q-22-4-42 1M70 100q-20 1-38 11M130 94q22-4 42 1M130 100q20 1 38 11',
        stroke: palette.outline,
        strokeWidth: 1.8,
      },
    ],
  };
}

export const assistantHeads: Record<AssistantExpression, AssistantHead> = {
  curious: createHead(-5, [
    ...createEye(72, 72),
    ...createEye(128, 72),
    createOutlinedShape('M63 58q8-6 16-2M121 55q9-5 17 2'),
    createOutlinedShape('M91 109q9 9 18 0', palette.mouth),
  ]),
  sceptical: createHead(5, [
    createOutlinedShape('M66.5 71a5.5 5.5 0 0 0 11 0z', palette.outline),
    ...createEye(128, 71),
    createOutlinedShape('M63 70.5h18M63 62l17 2M119 55q9-10 19-1M93 112q8 2 15-2'),
  ]),
  thinking: createHead(-8, [
    ...createEye(74, 69),
    ...createEye(130, 69),
    createOutlinedShape('M64 56q8-3 16 0M122 52q9-4 17 2M95 112h10'),
  ]),
  asleep: createHead(8, [createOutlinedShape('M64 72q8 7 16 0M120 72q8 7 16 0M96 111q4 3 8 0')]),
};

/** Drawn under the head. */
export const assistantBody: ArtworkShape[] = [
  createOutlinedShape('M138 190c26 4 46-8 50-36 1-6-5-7-8-2-8 14-22 17-40 12z', palette.secondary),
  createOutlinedShape(
    'M64 110c-10 22-16 50-13 72 1 8 8 11 18 11h62c10 0 17-3 18-11 3-22-3-50-13-72z',
    palette.primary
  ),
  { path: 'M74 116c-4 18-4 38 4 54 8 14 36 14 44 0 8-16 8-36 4-54z', fill: palette.light },
  createOutlinedShape(
    'M84 152c-2-10 8-16 18-15 11 1 17 8 15 16-2 9-10 13-19 12-8-1-13-6-14-13z',
    palette.stone
  ),
  { path: 'M93 146q5-4 11-2', stroke: palette.stoneHighlight, strokeWidth: 2.5 },
  createOutlinedShape('M62 142c6 2 14 4 22 6 8 3 7 14-2 15-8 1-17-1-23-5', palette.secondary),
  createOutlinedShape('M138 142c-6 2-14 4-22 6-8 3-7 14 2 15 8 1 17-1 23-5', palette.secondary),
  createOutlinedShape(
    'M58 193c-2-9 6-13 14-12s13 5 12 12zM142 193c2-9-6-13-14-12s-13 5-12 12z',
    palette.secondary
  ),
];
