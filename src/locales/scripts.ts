export function hasDevanagari(text: string): boolean {
  return /[\u0900-\u097f]/.test(text);
}
