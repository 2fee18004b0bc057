import { useState } from 'react';
import { useColors } from './theme';

/** A line at the top of a scroll view, drawn while content has scrolled under the screen's title. */
export function useScrollEdge() {
  const { separator, background } = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    edgeStyle: { borderTopWidth: 1, borderTopColor: isScrolled ? separator : background },
    updateEdge: (scrollOffset: number) => setIsScrolled(scrollOffset > 0),
  };
}
