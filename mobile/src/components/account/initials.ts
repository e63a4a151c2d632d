/** Return the first letters of the first and last words of `name`, in upper case. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  const [firstLetter = ''] = letters;
  // In a script without capitals, such as Devanagari, two letters would read as a word.
  const hasCapitals = firstLetter.toUpperCase() !== firstLetter.toLowerCase();
  const lastLetter = hasCapitals && letters.length > 1 ? letters.at(-1) : '';
  return (firstLetter + lastLetter).toUpperCase();
}
