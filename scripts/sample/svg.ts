/** The picture's size in pixels. */
export const WIDTH = 1280;
export const HEIGHT = 720;

/** A filled outline. */
export const shape = (outline: string, fill: string, opacity = 1): string =>
  `<path d="${outline}" fill="${fill}" fill-opacity="${opacity}"/>`;

/** A line with round ends. */
export const stroke = (outline: string, colour: string, width: number, opacity = 1): string =>
  `<path d="${outline}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

/** A filled rectangle. */
export const box = (x: number, y: number, width: number, height: number, fill: string, radius = 0): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

/** A filled ellipse. */
export const oval = (x: number, y: number, rx: number, ry: number, fill: string, opacity = 1): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" fill-opacity="${opacity}"/>`;

/** A filled circle. */
export const disc = (x: number, y: number, radius: number, fill: string, opacity = 1): string =>
  oval(x, y, radius, radius, fill, opacity);

/** Parts drawn in order, under one transform. */
export const group = (transform: string, ...parts: string[]): string =>
  `<g transform="${transform}">${parts.join('')}</g>`;

/** A whole picture. */
export const canvas = (...parts: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${parts.join('')}</svg>`;

/** Draws a thing many times, each with three numbers from 0 to 1 that look random but never change. */
export function scatter(count: number, draw: (a: number, b: number, c: number) => string): string {
  const noise = (seed: number): number => Math.abs(Math.sin(seed * 12.9898 + count) * 43758.5453) % 1;
  return Array.from({ length: count }, (_, n) => draw(noise(3 * n), noise(3 * n + 1), noise(3 * n + 2))).join(
    '',
  );
}
