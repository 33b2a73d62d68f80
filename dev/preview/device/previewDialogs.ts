import type { Dialogs, MenuItem } from '../../../apps/mobile/src/device/system/SystemServices.ts';

type DialogContent = {
  title?: string;
  message?: string;
  input?: HTMLInputElement;
  items: MenuItem[];
  cancelLabel?: string;
};

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Resolves to the index of the chosen item, or to -1 on Cancel. */
function showDialog({ title, message, input, items, cancelLabel = 'Cancel' }: DialogContent): Promise<number> {
  const form = createElement('form', { method: 'dialog' });
  if (title) form.append(createElement('h2', { textContent: title }));
  if (message) form.append(createElement('p', { textContent: message }));
  if (input) form.append(input);
  for (const [index, { label, isDestructive, isDisabled = false }] of items.entries()) {
    form.append(
      createElement('button', {
        textContent: label,
        value: String(index),
        disabled: isDisabled,
        className: isDestructive ? 'destructive' : '',
      }),
    );
  }
  form.append(createElement('button', { textContent: cancelLabel, value: '-1' }));

  const dialog = createElement('dialog', { className: 'system-dialog', returnValue: '-1' });
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(Number(dialog.returnValue));
    });
  });
}

export const previewDialogs: Dialogs = {
  confirmAction: async ({ confirmLabel, isDestructive, ...content }) =>
    (await showDialog({ ...content, items: [{ label: confirmLabel, isDestructive }] })) === 0,
  chooseMenuItem: async (items, title) => items[await showDialog({ title, items })] ?? null,
  promptForText: async ({ confirmLabel, defaultText = '', ...content }) => {
    const input = createElement('input', { value: defaultText });
    return (await showDialog({ ...content, input, items: [{ label: confirmLabel }] })) === 0 ? input.value : null;
  },
};
