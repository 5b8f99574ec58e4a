import { box, disc, group, oval, scatter, shape, stroke, WIDTH } from './svg';

const IRON = '#141a3a';
const LAMPLIGHT = '#ffd68a';
const SNOW = '#dfe5fb';

const PAINTS = `<defs>
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#121a4a"/><stop offset=".5" stop-color="#2c3a85"/>
    <stop offset=".8" stop-color="#7662a8"/><stop offset="1" stop-color="#e59a9b"/>
  </linearGradient>
  <linearGradient id="platform" x2="0" y2="1"><stop stop-color="#4b5094"/><stop offset="1" stop-color="#232859"/></linearGradient>
  <linearGradient id="beam" x2="0" y2="1">
    <stop stop-color="${LAMPLIGHT}" stop-opacity=".38"/><stop offset="1" stop-color="${LAMPLIGHT}" stop-opacity=".03"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="${LAMPLIGHT}" stop-opacity=".7"/><stop offset=".4" stop-color="${LAMPLIGHT}" stop-opacity=".22"/>
    <stop offset="1" stop-color="${LAMPLIGHT}" stop-opacity="0"/>
  </radialGradient>
</defs>`;

const sky = [
  box(0, 0, WIDTH, 450, 'url(#sky)'),
  scatter(70, (x, y, size) => disc(x * WIDTH, 70 + y * 210, 0.7 + size, '#fff', 0.3 + size * 0.5)),
  disc(640, 232, 150, '#c9d0ff', 0.06),
  disc(640, 232, 112, '#c9d0ff', 0.09),
  disc(640, 232, 78, '#fdf1d6'),
  disc(615, 208, 13, '#f1dfbd'),
  disc(668, 250, 18, '#f1dfbd'),
  disc(622, 266, 7, '#f1dfbd'),
  stroke('M690 284H830M740 302H900', '#6d6fb5', 14, 0.55),
  stroke('M400 190H540M350 208H470', '#4f5aa5', 13, 0.55),
].join('');

const mountains = [
  shape(
    'M0 370L130 285L230 350L350 268L520 400L640 424L790 384L940 278L1040 340L1150 270L1280 356V520H0Z',
    '#4a4a94',
  ),
  shape('M350 268L410 315L376 306L360 326L338 302L298 304Z', '#a9aae0'),
  shape('M940 278L996 313L962 310L944 330L924 308L886 316Z', '#a9aae0'),
  shape('M1150 270L1204 306L1168 300L1150 318L1132 298L1096 304Z', '#a9aae0'),
  shape('M130 285L178 316L144 312L128 326L112 310L80 318Z', '#a9aae0'),
  shape('M0 410Q180 372 380 424T760 436T1280 396V560H0Z', '#323778'),
].join('');

const house = (x: number, y: number, size: number): string =>
  group(
    `translate(${x} ${y}) scale(${size})`,
    box(-17, -20, 34, 40, '#242a62'),
    shape('M-22 -19L0 -36L22 -19Z', '#a9aae0'),
    box(-10, -12, 7, 8, LAMPLIGHT, 1),
    box(3, -12, 7, 8, size > 0.95 ? LAMPLIGHT : '#3b4288', 1),
  );

const pine = (x: number, y: number, size: number): string =>
  group(
    `translate(${x} ${y}) scale(${size})`,
    shape('M0 -70L15 -40H8L22 -14H13L28 14H-28L-13 -14H-22L-8 -40H-15Z', '#1d2355'),
  );

const town = [
  ...[250, 300, 352, 410, 462, 590, 640, 694].map((x, n) =>
    house(x, 468 + ((n * 7) % 3) * 6, 0.8 + ((n * 5) % 4) * 0.1),
  ),
  ...[20, 62, 110, 160, 200].map((x, n) => pine(x, 480, 0.9 + (n % 3) * 0.25)),
  box(0, 484, WIDTH, 90, '#1d2355'),
].join('');

const train = group(
  'translate(880 396)',
  shape('M0 150V92Q6 14 76 6H420V150Z', '#d9d5ee'),
  shape('M0 150V104H420V150Z', '#c2484f'),
  shape('M34 24Q50 8 76 6H420V18H60Z', '#8d8cc4'),
  shape('M12 80Q20 42 50 34H84V80Z', '#1d2355'),
  ...[112, 190, 268, 346].map((x) => box(x, 34, 60, 48, LAMPLIGHT, 9)),
  box(0, 96, 420, 4, '#c2484f'),
  box(-4, 144, 424, 26, IRON, 6),
  disc(8, 118, 70, 'url(#glow)'),
  disc(8, 118, 9, '#fff8e4'),
);

const platform = [
  box(0, 560, WIDTH, 160, 'url(#platform)'),
  box(0, 556, WIDTH, 9, '#9fa3dc'),
  box(0, 578, WIDTH, 6, '#d9ae5f'),
  oval(640, 668, 400, 62, 'url(#glow)', 0.65),
].join('');

const bench = group(
  'translate(150 548)',
  stroke('M18 0V104M162 0V104', IRON, 8),
  ...[0, 20].map((y) => box(0, y, 180, 14, '#8a5560', 4)),
  box(-8, 52, 196, 13, '#a86a68', 4),
  stroke('M4 -1H176', SNOW, 6),
);

const pillar = (x: number): string =>
  group(
    `translate(${x} 0)`,
    box(-9, 0, 18, 660, IRON),
    box(-16, 610, 32, 58, IRON, 4),
    box(-15, 168, 30, 10, IRON, 3),
    stroke('M0 170Q6 70 110 52M0 170Q-6 70 -110 52', IRON, 7),
  );

const lamp = (x: number): string =>
  group(
    `translate(${x} 128)`,
    shape('M-24 0H24L190 530H-190Z', 'url(#beam)'),
    disc(0, 4, 120, 'url(#glow)'),
    stroke('M0 -80V-20', IRON, 4),
    disc(0, 2, 13, '#fff8e4'),
    shape('M-34 2Q-30 -26 0 -28Q30 -26 34 2Z', IRON),
  );

/** Five to twelve. */
const clock = group(
  'translate(1062 168)',
  stroke('M0 -120V-40', IRON, 5),
  disc(0, 0, 46, IRON),
  disc(0, 0, 38, '#fdf1d6'),
  ...Array.from({ length: 12 }, (_, hour) => group(`rotate(${hour * 30})`, stroke('M0 -33V-29', IRON, 2))),
  stroke('M-1 -19L0 0L-13 -23', IRON, 3.5),
);

const canopy = [
  box(0, 0, WIDTH, 52, IRON),
  ...Array.from({ length: WIDTH / 32 }, (_, n) => shape(`M${n * 32} 50h32v10l-16 14l-16 -14Z`, IRON)),
].join('');

/** The empty station, back to front. */
export const STATION = [
  PAINTS,
  sky,
  mountains,
  town,
  train,
  platform,
  bench,
  lamp(420),
  lamp(860),
  clock,
  pillar(84),
  pillar(1196),
  canopy,
].join('');
