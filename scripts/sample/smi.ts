import type { SpokenLine } from './soundtrack';

const run = (lines: SpokenLine[], className: string, language: 'english' | 'korean'): string =>
  lines
    .flatMap((line) => [
      `<SYNC Start=${line.startMs}><P Class=${className}>${line[language]}`,
      `<SYNC Start=${line.endMs}><P Class=${className}>&nbsp;`,
    ])
    .join('\n');

/** The scene's subtitles, laid out as Korean SMI files are: all the Korean, then all the English. */
export const smiOf = (lines: SpokenLine[]): string => `<SAMI>
<HEAD>
<TITLE>The Last Train</TITLE>
<STYLE TYPE="text/css">
<!--
.KRCC { Name:Korean; lang:ko-KR; SAMIType:CC; }
.ENCC { Name:English; lang:en-US; SAMIType:CC; }
-->
</STYLE>
</HEAD>
<BODY>
${run(lines, 'KRCC', 'korean')}
${run(lines, 'ENCC', 'english')}
</BODY>
</SAMI>
`;
