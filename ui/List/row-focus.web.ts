/** The list would hand this row, focus and all, to a task far away. */
export function passFocusToNextRow(control: HTMLElement | null): void {
  const row = control?.closest<HTMLElement>('[data-cell]');
  if (!row || control !== document.activeElement) return;
  const checkboxAt = (offset: number): HTMLElement | null | undefined =>
    row.parentElement?.querySelector(
      `[data-cell="${Number(row.dataset.cell) + offset}"] [role=checkbox]`,
    );
  (checkboxAt(1) ?? checkboxAt(-1))?.focus();
}
