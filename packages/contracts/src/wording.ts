/** `2000` is "2,000". */
export function withCommas(count: number): string {
  return count.toLocaleString('en');
}

/** "1 album", "2,000 albums". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${withCommas(count)} ${count === 1 ? one : many}`;
}
