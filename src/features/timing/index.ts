export { addAnchors, confirmMatches } from './anchors';
export { correctionOf, describeCorrection, fitSections, type FittedSection } from './correction';
export { isPinned, nextLineToSurvey } from './coverage';
export { mendEdges, wholeSpeech } from './edges';
export {
  correctRange,
  cueOf,
  filmTimes,
  isAutomatic,
  shiftAt,
  UNHEARD,
  withFilmTimes,
  type Corrections,
} from './filmTimes';
export { createMatcher, type Match } from './matching';
export { explainMisfit, spokenWordCount } from './misfit';
export { nextWindow, type HeardWindow } from './windows';
