interface SystemDialog<Choice extends string> {
  title: string;
  message: string;
  choices: readonly Choice[];
}

/** Stands in for a sheet that a phone's system draws. Resolves to the choice, or `undefined` on Escape. */
export function showSystemDialog<Choice extends string>({
  title,
  message,
  choices,
}: SystemDialog<Choice>): Promise<Choice | undefined> {
  const form = Object.assign(document.createElement('form'), {
    method: 'dialog',
  });
  form.append(
    Object.assign(document.createElement('h2'), { textContent: title }),
    Object.assign(document.createElement('p'), { textContent: message }),
    ...choices.map(choice =>
      Object.assign(document.createElement('button'), {
        textContent: choice,
        value: choice,
      }),
    ),
  );
  const dialog = Object.assign(document.createElement('dialog'), {
    ariaLabel: title,
  });
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(choices.find(choice => choice === dialog.returnValue));
    });
  });
}
