// A browser that blocks site data throws on every access to `localStorage`. The name is then not remembered.
const STORAGE_KEY = 'authorName';

export function readAuthorName(): string {
  try {
    return localStorage.getItem(STORAGE_KEY) ?? '';
  } catch {
    return '';
  }
}

export function saveAuthorName(authorName: string): void {
  try {
    localStorage.setItem(STORAGE_KEY, authorName);
  } catch {
    // The field keeps the name for this visit.
  }
}
