import { type RefObject, useLayoutEffect } from 'react';
import type { TextStyle } from 'react-native';

export const GROWING = { fieldSizing: 'content' } as unknown as TextStyle;

const GROWS_BY_ITSELF = CSS.supports('field-sizing', 'content');

function fit(box: HTMLElement, field: HTMLTextAreaElement): void {
  // The box keeps its height meanwhile, or the page around it would lose its scroll position.
  box.style.minHeight = `${box.offsetHeight}px`;
  field.style.height = '0';
  field.style.height = `${field.scrollHeight}px`;
  box.style.minHeight = '';
}

/** Without `field-sizing`, a field is measured when its text or its width changes. */
export function useGrowing(
  box: RefObject<HTMLElement | null>,
  value: string,
  prompt?: string,
): void {
  useLayoutEffect(() => {
    const frame = box.current;
    const field = GROWS_BY_ITSELF ? null : frame?.querySelector('textarea');
    if (!frame || !field) return undefined;
    fit(frame, field);
    let width = field.offsetWidth;
    const observer = new ResizeObserver(() => {
      if (field.offsetWidth === width) return;
      width = field.offsetWidth;
      // A change of size inside its own observer is reported as an error.
      requestAnimationFrame(() => fit(frame, field));
    });
    observer.observe(field);
    return () => observer.disconnect();
  }, [box, value, prompt]);
}
