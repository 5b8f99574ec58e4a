import type { TimeRange } from '../../src/types/scoring';

/** A cue to write out. The English may have several rows. */
export interface WrittenCue extends TimeRange {
  english: string;
  korean: string;
}

const clock = (ms: number, decimalMark: string): string =>
  new Date(ms).toISOString().slice(11, 23).replace('.', decimalMark);

const timing = ({ startMs, endMs }: TimeRange, decimalMark: string): string =>
  `${clock(startMs, decimalMark)} --> ${clock(endMs, decimalMark)}`;

/** The English of some cues, as SubRip. */
export const srtOf = (cues: WrittenCue[]): string =>
  cues.map((cue, index) => `${index + 1}\n${timing(cue, ',')}\n${cue.english}\n`).join('\n');

/** The English of some cues, as WebVTT. */
export const vttOf = (cues: WrittenCue[]): string =>
  ['WEBVTT\n', ...cues.map((cue) => `${timing(cue, '.')}\n${cue.english}\n`)].join('\n');

const smiRun = (cues: WrittenCue[], className: string, language: 'english' | 'korean'): string =>
  cues
    .flatMap((cue) => [
      `<SYNC Start=${cue.startMs}><P Class=${className}>${cue[language].replaceAll('\n', '<br>')}`,
      `<SYNC Start=${cue.endMs}><P Class=${className}>&nbsp;`,
    ])
    .join('\n');

/** Cues as SAMI, laid out as Korean files are: all the Korean, then all the English. */
export const smiOf = (cues: WrittenCue[]): string => `<SAMI>
<HEAD>
<STYLE TYPE="text/css">
<!--
.KRCC { Name:Korean; lang:ko-KR; SAMIType:CC; }
.ENCC { Name:English; lang:en-US; SAMIType:CC; }
-->
</STYLE>
</HEAD>
<BODY>
${smiRun(cues, 'KRCC', 'korean')}
${smiRun(cues, 'ENCC', 'english')}
</BODY>
</SAMI>
`;

const DIALOGUE = [
  ['Where did you leave the car?', '차는 어디에 뒀어?'],
  ['Behind the bakery,\nnext to the blue van.', '빵집 뒤에, 파란 승합차 옆에.'],
  ['<i>Nobody parks there at night.</i>', '밤에는 아무도 거기 안 세워.'],
  ["That's why I chose it.", '그래서 거기로 한 거야.'],
  ['- Do you have the keys?\n- I thought you did.', '- 열쇠 있어? - 네가 가진 줄 알았는데.'],
  ['Then we walk to the café.', '그럼 카페까지 걸어가자.'],
  ['Not in these shoes.', '이 신발로는 못 가.'],
  ['We should have left an hour ago,\nand you know it.', '한 시간 전에 나왔어야 했잖아.'],
];

/** A film's worth of invented cues: three in eight have two rows, one has a tag and one an accent. */
export const inventedCues = (count: number): WrittenCue[] =>
  Array.from({ length: count }, (_, index) => {
    const [english, korean] = DIALOGUE[index % DIALOGUE.length];
    return { startMs: 1000 + index * 3010, endMs: 3250 + index * 3010, english, korean };
  });
