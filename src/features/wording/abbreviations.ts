import { phraseTable, type Phrases } from './phrases';

/** What a title, short form or symbol stands for, or none: "dr" gives "doctor" and "drive". */
export const expandAbbreviation = phraseTable({
  mr: 'mister',
  mrs: 'missus',
  ms: 'ms, miss',
  dr: 'doctor, drive',
  st: 'saint, street',
  jr: 'junior',
  sr: 'senior',
  prof: 'professor, prof',
  capt: 'captain',
  cpt: 'captain',
  lt: 'lieutenant',
  sgt: 'sergeant',
  cpl: 'corporal',
  pvt: 'private',
  cmdr: 'commander',
  col: 'colonel',
  maj: 'major',
  adm: 'admiral',
  det: 'detective',
  insp: 'inspector',
  gov: 'governor, gov',
  mt: 'mount',
  ft: 'feet, foot, fort',
  ave: 'avenue, ave',
  blvd: 'boulevard',
  rd: 'road',
  hwy: 'highway',
  dept: 'department',
  inc: 'inc, incorporated',
  ltd: 'limited',
  vs: 'versus',
  etc: 'et cetera, etcetera',
  approx: 'approximately',
  ok: 'okay',
  phd: 'p h d',
  mph: 'miles per hour, miles an hour, m p h',
  '&': 'and',
  '+': 'plus, and',
  '=': 'equals, is',
  '@': 'at',
  '%': 'percent',
});

/** Short forms that are also ordinary words, and so count only before a full stop. */
export const expandBeforeFullStop = phraseTable({
  gen: 'general',
  sen: 'senator',
  rep: 'representative',
  rev: 'reverend',
  apt: 'apartment',
  co: 'company',
  corp: 'corporation',
  bros: 'brothers',
  vol: 'volume',
  jan: 'january',
  feb: 'february',
  aug: 'august',
  sept: 'september',
  oct: 'october',
  nov: 'november',
  dec: 'december',
});

const countedUnits = phraseTable({
  km: 'kilometer',
  m: 'meter',
  cm: 'centimeter',
  mm: 'millimeter',
  mi: 'mile',
  kg: 'kilogram, kilo',
  g: 'gram',
  mg: 'milligram',
  ml: 'milliliter',
  lb: 'pound',
  lbs: 'pound',
  oz: 'ounce',
  hr: 'hour',
  hrs: 'hour',
  min: 'minute',
  mins: 'minute',
  sec: 'second',
  secs: 'second',
  gb: 'gigabyte',
});

const uncountedUnits = phraseTable({
  am: 'a m',
  pm: 'p m',
  k: 'k, thousand, grand',
  x: 'x, times, by',
});

/** What a short form stands for straight after a number, or none: "km" gives "kilometers". */
export function expandUnit(word: string): Phrases {
  return [...countedUnits(word).flatMap((unit) => [`${unit}s`, unit]), ...uncountedUnits(word)];
}
