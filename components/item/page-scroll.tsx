import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';

type Scroll = {
  /** False while the table's drawings are certain to be out of sight. */
  showsTable: boolean;
  /** The name of the target that the page is asked to scroll to. */
  wanted?: string;
  scrollTo(target: ViewInstance): void;
};

export const PageScroll = createContext<Scroll>({ showsTable: true, scrollTo() {} });

/** A part of the page that a shortcut can bring to the top. */
export function ScrollTarget({ name, children }: { name: string; children: ReactNode }) {
  const { wanted, scrollTo } = use(PageScroll);
  const view = useRef<ViewInstance>(null);
  useEffect(() => {
    if (wanted === name && view.current) scrollTo(view.current);
  }, [name, scrollTo, wanted]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}
