/** Whether a Hebrew or Arabic letter comes before any Latin one. */
export function isRightToLeftText(text: string): boolean {
  return /^[^A-Za-z]*[\u0590-\u08FF]/.test(text);
}
