import type { Role } from './screenplay';
import { box, disc, group, oval, shape, stroke } from './svg';

/** What a face is doing in one frame. */
export interface Expression {
  /** From 0, closed, to 1. */
  mouth: number;
  isBlinking: boolean;
}

interface Costume {
  skin: string;
  skinShade: string;
  coat: string;
  coatShade: string;
  scarf: string;
  scarfShade: string;
  behindHead: string;
  overFace: string;
  luggage: string;
}

const INK = '#231a33';
const AUBURN = '#4a2433';

// People are drawn facing right, with the origin between the ears and the soles at y = 560.
const COSTUMES: Record<Role, Costume> = {
  woman: {
    skin: '#f7c9a8',
    skinShade: '#e3a587',
    coat: '#eeab42',
    coatShade: '#d08a32',
    scarf: '#f8efe0',
    scarfShade: '#dccbbd',
    behindHead: shape(
      'M-58 -20C-62 -84 62 -88 60 -16C60 14 70 44 58 70C30 84 -40 88 -66 72C-80 46 -58 14 -58 -20Z',
      AUBURN,
    ),
    overFace: [
      shape(
        'M-54 -24C-50 -78 58 -80 56 -10C44 -18 32 -30 26 -42C12 -22 -10 -14 -26 -12C-28 14 -24 40 -32 66C-56 54 -58 10 -54 -24Z',
        AUBURN,
      ),
      shape('M-68 -30C-84 -62 -30 -96 14 -90C48 -86 66 -66 52 -50C20 -60 -30 -52 -56 -26Z', '#d24b55'),
      stroke('M-56 -27C-30 -52 20 -60 51 -50', '#a93547', 6),
      stroke('M-12 -88l-3 -10', '#d24b55', 6),
      stroke('M-1 -3l-4 -3M37 -3l4 -3', INK, 1.6),
    ].join(''),
    luggage: '',
  },
  man: {
    skin: '#dba27c',
    skinShade: '#bd805f',
    coat: '#2f9496',
    coatShade: '#22717d',
    scarf: '#e2664c',
    scarfShade: '#bb4b40',
    behindHead: shape('M-52 -30C-56 0 -46 28 -26 44L0 0Z', INK),
    overFace: [
      shape(
        'M-52 -12C-66 -56 -30 -80 4 -78C26 -88 62 -80 62 -56C62 -44 56 -36 50 -30C30 -40 6 -32 -16 -38C-18 -24 -24 -16 -26 4L-34 2Z',
        INK,
      ),
      oval(-37, 8, 9, 12, '#dba27c'),
      stroke('M-39 3q5 3 3 10', '#bd805f', 2),
      stroke(
        'M-9 -1a13 13 0 1 0 26 0a13 13 0 1 0 -26 0M24 -1a12 13 0 1 0 24 0a12 13 0 1 0 -24 0M17 -3h7M-9 -3L-28 -5',
        INK,
        2,
      ),
    ].join(''),
    luggage: group(
      'translate(-250 420)',
      stroke('M52 4V-14H98V4', INK, 8),
      box(0, 0, 150, 140, '#a45f48', 14),
      box(26, 0, 12, 140, '#6f3b38'),
      box(112, 0, 12, 140, '#6f3b38'),
      disc(76, 62, 18, '#f8efe0'),
    ),
  },
};

function face({ skin, skinShade }: Costume, { mouth, isBlinking }: Expression): string {
  const eye = (x: number): string =>
    isBlinking
      ? stroke(`M${x - 4} 0q4 3 8 0`, INK, 2)
      : oval(x, -1, 3.6, 4.8, INK) + disc(x + 1.2, -2.8, 1.2, '#fff');
  const drop = 8 + mouth * 16;
  const lips =
    mouth === 0
      ? stroke('M7 34q11 8 21 -1', '#9c4544', 2.4)
      : shape(`M7 33Q18 35 28 32Q18 ${33 + drop * 1.1} 7 33Z`, '#7c2a3a') +
        shape('M10 33.4Q18 35 25.5 32.6L24 35.6Q18 37.4 11.5 36Z', '#fff');
  return [
    shape('M-44 -20C-44 -66 48 -68 50 -14C52 10 50 26 42 41C34 56 22 63 8 62C-20 60 -44 36 -44 -20Z', skin),
    oval(-6, 20, 10, 7, '#ee7a72', 0.35),
    oval(41, 19, 6, 6, '#ee7a72', 0.35),
    eye(4),
    eye(34),
    stroke('M-4 -18q7 -5 14 -3M28 -21q7 -2 13 3', INK, 2.4),
    stroke('M22 8q7 10 -2 13', skinShade, 2.6),
    lips,
  ].join('');
}

function body({ coat, coatShade, scarf, scarfShade }: Costume): string {
  return [
    stroke('M-26 380L-28 536M26 380L28 536', '#1c1c42', 36),
    shape('M-48 528H-10Q18 540 18 560H-48Z', INK),
    shape('M9 528H47Q76 540 76 560H9Z', INK),
    stroke('M48 122Q84 190 78 232L54 286', coatShade, 38),
    shape('M-30 80C-66 88 -72 120 -72 160L-80 404Q0 422 80 404L68 160C68 116 62 90 28 80Z', coat),
    stroke('M22 110L28 412', coatShade, 3),
    ...[170, 218, 266].map((y) => disc(38, y, 5, INK, 0.7)),
    stroke('M-52 126Q-88 196 -78 234L-42 288', coatShade, 40),
    stroke('M-52 124Q-86 194 -76 232L-42 284', coat, 33),
    stroke('M-46 308L-16 282', coatShade, 9),
    shape('M-28 92L6 98L0 214L-36 210Z', scarfShade),
    stroke('M-32 212v12M-23 213v12M-14 214v12M-5 215v12', scarfShade, 4),
    shape('M-44 56Q-36 48 -24 54Q0 68 24 54Q36 48 42 54Q56 74 46 96Q0 120 -48 96Q-58 74 -44 56Z', scarf),
    stroke('M-42 80Q0 98 42 78', scarfShade, 3),
  ].join('');
}

/** One of the two, facing right. The head lifts a little with the voice. */
export function person(role: Role, expression: Expression): string {
  const costume = COSTUMES[role];
  const nod = `rotate(${-1.2 * expression.mouth} 0 60)`;
  return [
    oval(0, 560, 120, 14, '#141a3a', 0.45),
    costume.luggage,
    group(nod, costume.behindHead),
    box(-25, 30, 48, 50, costume.skinShade),
    body(costume),
    group(nod, face(costume, expression), costume.overFace),
  ].join('');
}
