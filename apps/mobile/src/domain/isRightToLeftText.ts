/** Whether the first letter belongs to Hebrew, Arabic or a related script. */
export function isRightToLeftText(text: string): boolean {
  return /^\P{L}*[\u0590-\u08FF]/u.test(text);
}
