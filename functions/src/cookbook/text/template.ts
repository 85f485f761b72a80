/** The syntax of title and step templates. docs/cookbook.md has examples. */

/** `{key+key:style=amount}`, in which every part is optional. */
export interface Placeholder {
  slotKeys: string[];
  style: string | undefined;
  amount: string | undefined;
}

const PLACEHOLDER = /\{[^{}]*\}/g;
const INNERMOST_SECTION = /\[([^[\]]*)\]/;

const listFormat = new Intl.ListFormat("en-GB");

export function formatList(parts: readonly string[]): string {
  return listFormat.format(parts);
}

function parsePlaceholder(text: string): Placeholder {
  const [reference = "", amount] = text.slice(1, -1).split("=");
  const [keys, style] = reference.split(":");
  return { slotKeys: keys ? keys.split("+") : [], style, amount };
}

export function listPlaceholders(template: string): Placeholder[] {
  return (template.match(PLACEHOLDER) ?? []).map(parsePlaceholder);
}

/** Replaces the placeholders in reading order. `{key:if}` is only a condition and yields no text. */
export function replacePlaceholders(
  template: string,
  renderPlaceholder: (placeholder: Placeholder) => string,
): string {
  return template.replace(PLACEHOLDER, (text) => {
    const placeholder = parsePlaceholder(text);
    return placeholder.style === "if" ? "" : renderPlaceholder(placeholder);
  });
}

/**
 * Replaces each `[first|second]` section, innermost first, with its first alternative whose
 * placeholders all have content, or with nothing when there is no such alternative.
 */
export function resolveSections(
  template: string,
  hasContent: (placeholder: Placeholder) => boolean,
): string {
  const chooseAlternative = (_section: string, body: string) =>
    body.split("|").find((alternative) => listPlaceholders(alternative).every(hasContent)) ?? "";
  let text = template;
  while (INNERMOST_SECTION.test(text)) text = text.replace(INNERMOST_SECTION, chooseAlternative);
  return text;
}
