const PROPER_ADJECTIVE = /^(Brussels|Chinese|Dijon|English|French|Greek|Italian|Swiss|Thai) /;

/** Returns `count` followed by the English noun form that agrees with it. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins `words` as in "milk, eggs and bread". Hermes has no `Intl.ListFormat`. */
export function formatList(words: readonly string[]): string {
  if (words.length <= 1) return words.join("");
  return `${words.slice(0, -1).join(", ")} and ${words.at(-1)}`;
}

/** Removes case and accents, so that "creme" matches "Crème". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Lowercases a sentence-case `name`. A name with other capitals, such as "BBQ sauce", is kept. */
export function toMidSentenceCase(name: string): string {
  const tail = name.slice(1);
  return tail === tail.toLowerCase() && !PROPER_ADJECTIVE.test(name) ? name.toLowerCase() : name;
}
