/** A plain browser dialog in the place of one that the phone's system would show. Resolves with the chosen value. */
export function askInDialog<Value>(
  title: string,
  text: string,
  choices: Record<string, Value>,
  onEscape: Value,
) {
  return new Promise<Value>((resolve) => {
    const element = (tag: string, textContent: string) =>
      Object.assign(document.createElement(tag), { textContent });
    const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: title });
    const answer = (value: Value) => () => {
      dialog.remove();
      resolve(value);
    };
    dialog.style.cssText = 'display: grid; gap: 8px; padding: 16px; border-radius: 16px';
    dialog.oncancel = answer(onEscape);
    dialog.append(element('strong', title), element('p', text));
    for (const [label, value] of Object.entries(choices)) {
      const button = Object.assign(element('button', label), { onclick: answer(value) });
      button.style.cssText = 'padding: 10px; border: 1px solid; border-radius: 8px';
      dialog.append(button);
    }
    document.body.append(dialog);
    dialog.showModal();
  });
}
