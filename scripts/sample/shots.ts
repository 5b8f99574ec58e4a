import { person, type Expression } from './people';
import type { Role, Shot } from './screenplay';
import { STATION } from './station';
import { canvas, disc, group, HEIGHT, scatter, WIDTH } from './svg';

type Cast = Record<Role, Expression>;

const outOfFocus = (transform: string): string =>
  `<filter id="blur"><feGaussianBlur stdDeviation="2.2"/></filter>
   <g transform="${transform}" filter="url(#blur)">${STATION}</g>`;

const SHOTS: Record<Shot, (cast: Cast) => string> = {
  wide: ({ woman, man }) =>
    STATION +
    group('translate(545 352) scale(.57)', person('woman', woman)) +
    group('translate(738 330) scale(-.61 .61)', person('man', man)),
  woman: ({ woman }) =>
    outOfFocus('translate(-40 -130) scale(1.55)') +
    group('translate(470 300) scale(2.15)', person('woman', woman)),
  man: ({ man }) =>
    outOfFocus('translate(-680 -130) scale(1.55)') +
    group('translate(760 290) scale(-2.15 2.15)', person('man', man)),
};

/** One frame, as SVG. */
export const drawShot = (shot: Shot, cast: Cast): string => canvas(SHOTS[shot](cast));

/** A see-through sheet of snowflakes, as SVG, to be scrolled over the picture. */
export const drawSnow = (): string =>
  canvas(
    scatter(46, (x, y, size) =>
      disc(6 + x * (WIDTH - 12), 6 + y * (HEIGHT - 12), 1.4 + size * 2.2, '#fff', 0.45 + size * 0.35),
    ),
  );
