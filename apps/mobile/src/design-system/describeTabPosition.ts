/** iOS has no trait for `role="tab"`, so a tab's accessibility value says what it is. */
export function describeTabPosition(index: number, tabCount: number): string {
  return `Tab, ${index + 1} of ${tabCount}`;
}
