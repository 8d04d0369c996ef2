interface ShareAction {
  label: string;
  onSelect(): void;
}

const SHEET_STYLE = `margin: auto auto 0; box-sizing: border-box; width: 100%; max-width: 480px;
  padding: 8px 16px 24px; border: 0; border-radius: 16px 16px 0 0; background: #f2f2f7;
  color: #000; font: 16px system-ui; white-space: pre-wrap; overflow-wrap: anywhere`;
const BUTTON_STYLE = `width: 100%; height: 48px; margin-top: 8px; border: 0; border-radius: 12px;
  background: #fff; color: #0060df; font: inherit`;

/** Simulates the system share sheet with a dialog named "Share sheet". Resolves when it closes. */
export function showShareSheet(content: string, action: ShareAction): Promise<void> {
  const dialog = document.createElement('dialog');
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  const createButton = (textContent: string) =>
    Object.assign(document.createElement('button'), { textContent, style: BUTTON_STYLE });

  form.append(
    Object.assign(document.createElement('p'), { textContent: content }),
    Object.assign(createButton(action.label), { onclick: action.onSelect }),
    createButton('Close'),
  );
  Object.assign(dialog, { ariaLabel: 'Share sheet', style: SHEET_STYLE }).append(form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}
