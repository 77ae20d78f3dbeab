export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** Presses the button `name` of the open dialog or sheet. */
export function pressDialogButton(page, name) {
  return pressButton(page.getByRole('dialog'), name);
}
