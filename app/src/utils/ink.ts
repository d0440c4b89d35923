export type Strokes = readonly {points: readonly {x: number; y: number}[]}[];

/** In points: about one small letter. */
const LEAST_LINE = 40;

/** Dots and a slip of the finger are no signature. */
export function isSignature(strokes: Strokes): boolean {
  let line = 0;
  for (const {points} of strokes) {
    points.forEach((point, index) => {
      const before = points[index - 1] ?? point;
      line += Math.hypot(point.x - before.x, point.y - before.y);
    });
  }
  return line >= LEAST_LINE;
}
