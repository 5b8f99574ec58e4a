import { markIpa, markLetters } from '.';
import { misspoken, soundsFinding } from '../../../tests/fakes/results';

const bracketed = (runs) => runs.map(({ text, marked }) => (marked ? `[${text}]` : text)).join('');
const guide = (...words) => ({
  spoken: words.map(([spelling, phones]) => soundsFinding(spelling, phones).word),
});

describe('the letters of a wrong sound', () => {
  test.each([
    ['t[r]ain', 'T R>L EY1 N'],
    ['[Th]ink', 'TH>S IH1 NG K'],
    ['l[ea]ve[s]', 'L IY1>IH V Z>S'],
    ['lau[gh]', 'L AE1 F>P'],
    ['co[ff]ee', 'K AO1 F>P IY0'],
    ['w[r]ong', 'R>L AO1 NG'],
    ['walk[ed]', 'W AO1 K T>'],
    ['wante[d]', 'W AA1 N T IH0 D>'],
    ['sta[ti]on', 'S T EY1 SH>S AH0 N'],
    ['libra[r]y', 'L AY1 B R EH2 R>L IY0'],
    ['si[x]', 'S IH1 K S>'],
    ['[o]ne', 'W> AH1 N'],
    ['g[ir]l', 'G ER1>AH L'],
    ['th[ough]t', 'TH AO1>OW T'],
    ['des[k]', 'D EH1 S K >AH'],
    ['[s]top', 'S >AH T AA1 P'],
  ])('%s', (shown, notation) => {
    const written = shown.replace(/[[\]]/g, '');
    expect(bracketed(markLetters(written, misspoken(written.toLowerCase(), notation)))).toBe(shown);
  });

  test.each([
    ['I’[ll]', "i'll", 'AY1 L>'],
    ['ad-[l]ib', 'lib', 'L>R IH1 B'],
    ['CAF[É]', 'cafe', 'K AE0 F EY1>EH'],
    ['caf[e\u0301]', 'cafe', 'K AE0 F EY1>EH'],
  ])('are found in %s as it is written', (shown, spoken, notation) => {
    expect(bracketed(markLetters(shown.replace(/[[\]]/g, ''), misspoken(spoken, notation)))).toBe(shown);
  });

  test.each([
    ['33', 'three', 'TH>S R IY1'],
    ['Mr.', 'mister', 'M IH1 S T ER0>AH'],
    ["I'll", 'will', 'W> IH1 L'],
    ['bye-bye', 'bye', 'B>P AY1'],
    ['TV', 'tv', 'T IY1 V>B IY1'],
    ['colonel', 'colonel', 'K ER1>AH N AH0 L'],
  ])('are left unmarked in %s, where they cannot be told', (written, spoken, notation) => {
    expect(bracketed(markLetters(written, misspoken(spoken, notation)))).toBe(written);
  });
});

describe('IPA', () => {
  test.each([
    ['T R>L EY1 N', '/t[r]eɪn/'],
    ['DH>D AH0', '/[ð]ə/'],
    ['AH0 B AH1 V>B', '/əˈbʌ[v]/'],
    ['T AH0 M AA1 R OW2', '/təˈmɑːroʊ/'],
    ['AH2 N D ER0 S>? T AE1 N D', '/ˌʌndərˈ[s]tænd/'],
    ['IH0 K S P L EY1 N', '/ɪkˈspleɪn/'],
    ['AE0 T L AE1 N T IH0 K', '/ætˈlæntɪk/'],
    ['ER0 AW1 N D', '/əˈraʊnd/'],
    ['IY1 Z IY0', '/ˈiːzi/'],
  ])('%s is %s', (notation, ipa) => {
    expect(bracketed(markIpa(null, misspoken('word', notation)))).toBe(ipa);
  });

  test('gives every spoken word of a written one, and marks the one at fault', () => {
    const usual = guide(['thirty', 'TH ER1 T IY0'], ['three', 'TH R IY1']);
    expect(bracketed(markIpa(usual, null))).toBe('/ˈθɜːrti θriː/');
    expect(bracketed(markIpa(usual, misspoken('three', 'TH>S R IY1')))).toBe('/ˈθɜːrti [θ]riː/');
  });

  test('gives only the word at fault when its place in the usual reading is unknown', () => {
    expect(bracketed(markIpa(guide(["i'll", 'AY1 L']), misspoken('will', 'W IH1>IY L')))).toBe('/w[ɪ]l/');
    const twice = guide(['bye', 'B AY1'], ['bye', 'B AY1']);
    expect(bracketed(markIpa(twice, misspoken('bye', 'B>P AY1')))).toBe('/[b]aɪ/');
  });

  test('is absent for a word that the dictionary lacks', () => {
    expect(markIpa(guide(), null)).toBeNull();
  });
});
