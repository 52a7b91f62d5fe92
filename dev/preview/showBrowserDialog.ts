import type { DialogRequest } from '@/platform/system';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  text = '',
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), { className, textContent: text });
}

/** Stands in for the system alert. `content` is shown between the message and the buttons. */
export function showBrowserDialog<Value extends string>(
  { title, message, buttons }: DialogRequest<Value>,
  ...content: HTMLElement[]
): Promise<Value | null> {
  const dialog = createElement('dialog', 'm-auto w-72 rounded-2xl bg-surface p-4');
  // Tailwind generates only the classes that .tsx files use, and no text color is among them.
  dialog.style.color = 'var(--text)';
  dialog.style.whiteSpace = 'pre-line';
  dialog.role = 'alertdialog';
  dialog.ariaLabel = title;
  dialog.append(
    createElement('strong', '', title),
    createElement('p', 'py-2', message),
    ...content,
  );

  for (const { value, label, style } of buttons) {
    const button = createElement('button', 'min-h-12 w-full', label);
    button.style.color = style === 'destructive' ? 'var(--danger)' : 'var(--primary)';
    button.onclick = () => dialog.close(value);
    dialog.append(button);
  }

  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(buttons.find((button) => button.value === dialog.returnValue)?.value ?? null);
    };
  });
}

/** Describes something that only a phone can do. */
export async function showPhoneAction(title: string, message: string): Promise<void> {
  await showBrowserDialog({ title, message, buttons: [{ value: 'ok', label: 'OK' }] });
}
