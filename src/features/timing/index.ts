export { addAnchors, agreesWith, confirmMatches } from './anchors';
export { correctionOf, describeCorrection, fitSections, type FittedSection } from './correction';
export { isPinned, likelyPlaces, nextLineToSurvey, spansFile } from './coverage';
export { mendEdges, wholeSpeech } from './edges';
export { cueOf, filmTimes, isAutomatic, shiftAt, UNHEARD, withFilmTimes } from './filmTimes';
export { createMatcher } from './matching';
export { explainMisfit, spokenWordCount } from './misfit';
export { nextWindow, type HeardWindow } from './windows';
