/** The start of a text, with an ellipsis if anything was cut. */
export function excerpt(text: string, mostCharacters: number, mostLines: number): string {
  const start = [...text].slice(0, mostCharacters).join('').split('\n').slice(0, mostLines).join('\n');
  return start === text ? text : `${start.trimEnd()}…`;
}
