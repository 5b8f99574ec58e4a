export { adjustmentsForSubtitles, adjustmentsForVideo } from './reviseAdjustments';
export { reviseLines } from './reviseLines';
export { titleProblem } from './title';
export { formatTypedLines, parseTypedLines, typedLinesProblem } from './typedLines';
export { isParagraph, splitParagraph } from './paragraphs';
