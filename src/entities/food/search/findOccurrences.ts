/** Returns the start index of every occurrence of `searchString`, which must not be empty. */
export function findOccurrences(text: string, searchString: string): number[] {
  const indexes: number[] = [];
  for (let index = text.indexOf(searchString); index >= 0; index = text.indexOf(searchString, index + 1)) {
    indexes.push(index);
  }
  return indexes;
}
