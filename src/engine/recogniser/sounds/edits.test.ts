import { withoutStress } from '../../../features/phones';
import { applyEdit, editsOf } from './edits';
import { isNativeVariant } from './nativeVariants';

function editThatMakes(due: string, said: string) {
  const phones = due.split(' ');
  const edit = editsOf(phones).find((it) => applyEdit(phones, it).map(withoutStress).join(' ') === said);
  return { phones, edit };
}

test('what Korean learners do is likelier than a near sound, and that than a far one', () => {
  const priors = ['L AY S', 'W AY S', 'K AY S'].map((said) => editThatMakes('R AY1 S', said).edit.prior);
  expect(priors[0]).toBeGreaterThan(priors[1]);
  expect(priors[1]).toBeGreaterThan(priors[2]);
});

test.each([
  ['water', 'W AO1 T ER0', 'W AO D ER', {}],
  ['caught', 'K AO1 T', 'K AA T', {}],
  ['next', 'N EH1 K S T', 'N EH K S', { after: 'W' }],
  ['moved', 'M UW1 V D', 'M UW V', { after: 'T' }],
  ['her', 'HH ER1', 'ER', { before: 'K' }],
  ['can', 'K AE1 N', 'K IH N', { before: 'AY1' }],
  ['going', 'G OW1 IH0 NG', 'G OW IH N', {}],
  ['car', 'K AA1 R', 'K AA', {}],
  ['tree', 'T R IY1', 'CH R IY', {}],
  ['wanted', 'W AA1 N T IH0 D', 'W AA N T AH D', {}],
  ['book', 'B UH1 K', 'B UH K S', { after: 'S' }],
])('"%s" (%s) said as %s is no fault', (text, due, said, neighbours) => {
  const { phones, edit } = editThatMakes(due, said);
  expect(isNativeVariant(edit, { text, phones, ...neighbours })).toBe(true);
});

test.each([
  ['rice', 'R AY1 S', 'L AY S', {}],
  ['tie', 'T AY1', 'D AY', { before: 'AH0' }],
  ['desk', 'D EH1 S K', 'D EH S K AH', {}],
  ['moved', 'M UW1 V D', 'M UW V', { after: 'AA1' }],
  ['moved', 'M UW1 V D', 'M UW V', {}],
  ['heed', 'HH IY1 D', 'HH IH D', {}],
  ['had', 'HH AE1 D', 'HH EH D', {}],
  ['had', 'HH AE1 D', 'HH AE V', { before: 'IY1', after: 'M' }],
  ['this', 'DH IH1 S', 'D IH S', { after: 'IH1' }],
  ['very', 'V EH1 R IY0', 'B EH R IY', {}],
  ['time', 'T AY1 M', 'T AY M Z', {}],
])('"%s" (%s) said as %s is a fault', (text, due, said, neighbours) => {
  const { phones, edit } = editThatMakes(due, said);
  expect(isNativeVariant(edit, { text, phones, ...neighbours })).toBe(false);
});
