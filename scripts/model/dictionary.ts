/** The CMU dictionary as text, a word and its phones to a line, without its notes on where names come from. */
export async function dictionaryFile(): Promise<Uint8Array> {
  const { dictionary } = await import('cmu-pronouncing-dictionary');
  const lines = Object.entries(dictionary).map(([word, phones]) => `${word} ${phones.split(' #')[0]}`);
  return Buffer.from(`\n${lines.join('\n')}\n`);
}
