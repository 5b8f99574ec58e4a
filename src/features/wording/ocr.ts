// The app imports this file directly, so it must stay free of libraries.

/** "You' re" and "don 't", but not "the boys' t-shirts" or "the letter 's'". */
const SPLIT_CONTRACTION =
  /(?<=[A-Za-z])(?:['’] | ['’])(?=(?:re|ve|[lI]{2}|s|d|(?<=n..)t|(?<=\b[Il]..)m|(?<=\b[Mm]a..)am|(?<=\bo..)clock)(?![\wÀ-ɏ'’*-]))/g;
/** Letters, with the hyphens of a stutter or a spelling: "l-l-love", "h-e-l-l-o". */
const WORD = /(?:[A-Za-z]-)*[A-Za-zÀ-ɏ]+/g;
/** How many characters on each side of a word are looked at. */
const CONTEXT = 8;

/** Words that only look like faults. The last kind is a plural of initials: "GIs". */
const REAL_WORD =
  /^(?:lbs?|ltd|lcd|lsd|lmf?ao|lgbtq?|llc?|ll[aeo]\w+|HCl|LinkedIn|Ma?cI[^aeiuyI]\w+|[A-Z]+s)$/;
/** "2ltr", "me@lsu" */
const INSIDE_A_CODE = /[\d&@]$/;
/** Few words start with "I" and a vowel, and many with "l" and one: "Iike", "Iook". */
const I_FOR_FIRST_L = /^I(?=[aeiouy])(?!ago|ain|an(?![deg])|euan|eyasu|o(?:$|di|l|n(?![eg])|rek|sif|ta|wa))/;
/** No English word starts with "l" and a consonant: "lt", "lsn't". */
const L_FOR_FIRST_I = /^l(?=[b-df-hj-np-tv-xzA-Z])/;

/** A lone "l" is a litre, one of some small initials, the French article or a starred-out word in these places. */
const isMeantAsL = (before: string, after: string): boolean =>
  /(?:\d ?|\b[a-z]\.|\*|[Ll]etter )$/.test(before) ||
  /^(?:\.[a-z]\.|\*)/.test(after) ||
  /^['’](?![md]\b|ve\b|[lI]{2}\b)[a-zÀ-ɏ]/i.test(after);

function mendWord(word: string, before: string, after: string): string {
  if (REAL_WORD.test(word) || INSIDE_A_CODE.test(before)) return word;
  if (/^[lI]{2}$/.test(word) && /[a-z]['’]$/i.test(before)) return 'll';
  if (word === 'l') return isMeantAsL(before, after) ? word : 'I';

  const [, stutter, stuttered] = /^((?:.-)+)(.+)$/.exec(word) ?? [];
  if (stutter) {
    const isSpelling = stuttered.length === 1 && /[^lI-]/.test(stutter);
    const mended = isSpelling ? stuttered : mendWord(stuttered, '', after);
    return (mended.startsWith('I') ? stutter.replaceAll('l', 'I') : stutter) + mended;
  }

  if (/^A[lI]{2}$/.test(word)) return 'All';
  // "THlS" and "FBl", but not "Al" or "Ill".
  const isCapitals = /^[A-Zl]+$/.test(word) && !/^[A-Z]l+$/.test(word);
  if (isCapitals) return word.replaceAll('l', 'I');
  return word
    .replace(/(?<=[a-z])I+(?![A-Z])|(?<=^[A-Z])I+(?=[a-z])/g, (run) => 'l'.repeat(run.length))
    .replace(I_FOR_FIRST_L, 'l')
    .replace(L_FOR_FIRST_I, 'I');
}

/** Mends text that was read from a disc's pictures, where "I" and "l" look alike and apostrophes gain a space. */
export function mendOcr(text: string): string {
  return text
    .replace(SPLIT_CONTRACTION, (gap) => gap.trim())
    .replace(WORD, (word: string, at: number, whole: string) => {
      if (!/[lI]/.test(word)) return word;
      const end = at + word.length;
      return mendWord(word, whole.substring(at - CONTEXT, at), whole.substring(end, end + CONTEXT));
    });
}
