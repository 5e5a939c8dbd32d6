import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** A ref for a sheet's scroll view. A new title is a new page, which is read from its top. */
export function useScrollToTop<View extends Pick<ScrollView, 'scrollTo'>>(
  title: string,
): RefObject<View | null> {
  const view = useRef<View>(null);
  const shown = useRef(title);
  useEffect(() => {
    if (shown.current !== title) view.current?.scrollTo({ y: 0, animated: false });
    shown.current = title;
  }, [title]);
  return view;
}
