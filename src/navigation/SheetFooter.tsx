import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, use, type ReactNode } from 'react';

/** Carries the content, because a new `footerComponent` on each render would remount the footer. */
export const SheetFooterContext = createContext<ReactNode>(null);

export function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(SheetFooterContext)}</BottomSheetFooter>;
}
