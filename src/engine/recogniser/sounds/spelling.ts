/** Letter groups and their usual sounds. The first that matches wins; `^` and `$` are the word's ends. */
const RULES = `
  tion=SH AH N, sion=ZH AH N, ough=OW, augh=AO, eigh=EY, tch=CH, igh=AY, sch=SH, dge=JH, ^kn=N, ^wr=R, ^gh=G,
  gh=, ch=CH, sh=SH, th=TH, ph=F, kh=K, zh=ZH, ck=K, nk=NG K, ng=NG, qu=K W, wh=W, ee=IY, ea=IY, ie=IY, ei=EY,
  oo=UW, ou=AW, ow=OW, oa=OW, ai=EY, ay=EY, ae=EY, ey=IY, oi=OY, oy=OY, au=AO, aw=AO, ew=UW, eu=UW, ia=IY AH,
  io=IY OW, er=ER, ir=ER, ur=ER, yr=ER, ar=AA R, or=AO R, ce$=S, ge$=JH, le$=AH L, ce=S EH, ci=S IH, cy=S IY,
  ah=AA, oh=OW, a$=AH, e$=, i$=IY, o$=OW, u$=UW, y$=IY, ^y=Y, ^x=Z,
  a=AE, b=B, c=K, d=D, e=EH, f=F, g=G, h=HH, i=IH, j=JH, k=K, l=L, m=M, n=N, o=AA, p=P, q=K, r=R, s=S, t=T,
  u=AH, v=V, w=W, x=K S, y=IH, z=Z`
  .split(',')
  .map((rule) => rule.trim().split('='));

/** How most other languages, and so most invented names, read the vowels. */
const CONTINENTAL_VOWELS: Record<string, string> = { AE: 'AA', IH: 'IY', AA: 'OW', AH: 'UW' };

/** Guesses how a word that no dictionary holds is said: the English way, and with continental vowels. */
export function soundOut(word: string): string[][] {
  const letters = word.replace(/[^a-z]/g, '').replace(/([^aeiou])\1+/g, '$1');
  const english: string[] = [];
  const continental: string[] = [];
  let rest = `^${letters}$`;
  while (rest !== '') {
    const [group, sounds] = RULES.find(([start]) => rest.startsWith(start)) ?? [rest[0], ''];
    const phones = sounds.split(' ').filter(Boolean);
    english.push(...phones);
    continental.push(...(group.length === 1 ? phones.map((it) => CONTINENTAL_VOWELS[it] ?? it) : phones));
    rest = rest.slice(group.length);
  }
  if (english.length === 0) return [['AH']];
  return english.join() === continental.join() ? [english] : [english, continental];
}
