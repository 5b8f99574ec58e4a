import { mendOcr } from './ocr';

it.each([
  ["l'm sorry, l didn't know.", "I'm sorry, I didn't know."],
  ['lt wiII be aIright.', 'It will be alright.'],
  ["You' re late, and l' m not. Don 't go.", "You're late, and I'm not. Don't go."],
  ["Yes, ma' am, at six o' clock.", "Yes, ma'am, at six o'clock."],
  ["l'II go. We' II see. l’ve tried.", "I'll go. We'll see. I’ve tried."],
  ['-ls it ltalian? -"lf l...."', '-Is it Italian? -"If I...."'],
  ['AII right, PIease Iook at GIen.', 'All right, Please look at Glen.'],
  ["lT'S THE FBl, THlS TlME", "IT'S THE FBI, THIS TIME"],
  ["l-l-l don't, l-l'm not", "I-I-I don't, I-I'm not"],
  ['Show the F.B.l. your l.D.', 'Show the F.B.I. your I.D.'],
])('mends %s', (read, mended) => {
  expect(mendOcr(read)).toBe(mended);
  expect(mendOcr(mended)).toBe(mended);
});

it.each([
  'A 5 lb bag, 2 l of milk and a llama',
  'Fiat S.r.l. and Acme l.l.c.',
  'Henry III, Rocky II and WWII',
  'McIntosh, MacIntyre and LinkedIn',
  "the boys' room, the girls' t-shirts and the workers' re-election",
  "Mind the 's' and the letter l.",
  "Go get 'em, 't was nothin' much",
  'Ian and Iago took Iodine to Iowa.',
  'Al is Ill in El Paso with the GIs.',
  "The FBI'll find l'amour.",
  'I l-l-love h-e-l-l-o and a-l-l',
  'What the h*ll, Élodie and Müller?',
])('leaves %s', (text) => {
  expect(mendOcr(text)).toBe(text);
});
