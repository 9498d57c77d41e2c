/** "Water Works" gives "WW", and "Brewery" gives "BR". */
export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [name.trim()];
  const characters = words.length > 1 ? words.map((word) => Array.from(word)[0]) : Array.from(words.join(''));
  return characters.slice(0, 2).join('').toUpperCase();
}

/** Joins the non-empty parts of a subtitle: "Plant A · operator1". */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
