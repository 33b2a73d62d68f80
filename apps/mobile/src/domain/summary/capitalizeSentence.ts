/** A first word with a capital inside, such as "iPhone", keeps its spelling. */
export function capitalizeSentence(text: string): string {
  return text.replace(/^\p{Ll}(?!\p{L}*\p{Lu})/u, (letter) => letter.toUpperCase());
}
