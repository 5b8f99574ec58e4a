/** As long as a file's name can be, since that is the default title. */
const MAX_TITLE_CHARACTERS = 255;

/** Why a title will not do, or null. */
export function titleProblem(title: string): string | null {
  const { length } = title.trim();
  if (length === 0) return 'Enter a title.';
  return length > MAX_TITLE_CHARACTERS
    ? `A title can have at most ${MAX_TITLE_CHARACTERS} characters.`
    : null;
}
