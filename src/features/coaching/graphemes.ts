/**
 * The ways in which English spells a phone, or a run of phones that share their letters ("x" is K S).
 * `$` is the end of the word. A letter that spells nothing, as the k of "knee", needs no entry.
 */
const SPELLINGS: Record<string, string> = {
  AA: 'a o aa ah au aw ow ou oh e augh ough',
  AE: 'a au ai',
  AH: 'a e i o u y ou oo oe ai ia io ie ei eo ea ua au ah uh oi iou eou',
  AO: 'o a au aw ou oa oo augh ough',
  AW: 'ou ow au ao ough',
  AY: 'i y ie ye ei ey ai ay ae uy igh eigh eye',
  EH: 'e a ea ai ay ei ey ie ae eo eh',
  ER: 'r rr re er ir ur or ar yr err irr urr orr arr ear eur our ure ere ior iar',
  EY: 'a e ai ay ei ey ea ee ae au eigh aigh et$',
  IH: 'i e y a u o ee ea ie ei ui ai ia',
  IY: 'e i y ee ea ie ei ey eo ae oe ay',
  OW: 'o oa ow oe ou oo oh ew au eau ough',
  OY: 'oi oy eu',
  UH: 'u o oo ou eu',
  UW: 'u o w oo ou ew ue ui oe eu ieu iew ough',
  B: 'b bb',
  CH: 'ch tch t ti c cc cz',
  D: 'd dd ed$',
  DH: 'th',
  F: 'f ff ph gh',
  G: 'g gg gh',
  HH: 'h wh j',
  JH: 'j g gg dg dj d ge$ dge$',
  K: 'k c q ck cc kk ch kh cq',
  L: 'l ll',
  M: 'm mm',
  N: 'n nn',
  NG: 'ng n',
  P: 'p pp',
  R: 'r rr',
  S: 's ss c sc z zz',
  SH: 'sh ch sch s ss c t ti ci si ssi sci xi',
  T: 't tt th ed$',
  TH: 'th',
  V: 'v vv f ph w',
  W: 'w wh u o ou',
  Y: 'y i j e',
  Z: 'z zz s ss x',
  ZH: 's si z zh g j ge$ ti',
  'K S': 'x xx xc',
  'G Z': 'x',
  'K SH': 'x xi',
  'G ZH': 'x',
  'T S': 'z zz',
  'T TH': 'th',
  'NG G': 'ng',
  'NG K': 'ng',
  'HH W': 'wh',
  'W AH': 'o',
  'Y UW': 'u ew eu ue eau iew ou',
  'Y UH': 'u eu',
  'Y AH': 'u',
  'Y ER': 'ur ure',
  'AH W': 'u',
  'Y AH W': 'u',
  'AH L': 'l ll le',
  'AH M': 'm',
  'AH N': 'n',
  'AH V': 've$',
  'AH D': 'd$',
  'IH D': 'd$',
  'AH Z': 's$',
  'IH Z': 's$',
};

/** Letters, and the phones that they spell. */
export interface Grapheme {
  letters: string;
  phones: string[];
}

/** Every grapheme, the longest first, so that the sh of "station" takes "ti" and not only "t". */
export const GRAPHEMES: Grapheme[] = Object.entries(SPELLINGS)
  .flatMap(([phones, spellings]) =>
    spellings.split(' ').map((letters) => ({ letters, phones: phones.split(' ') })),
  )
  .sort((a, b) => b.letters.length - a.letters.length);
