import { noop } from "es-toolkit";
import { createContext, type ReactNode, useCallback, useRef } from "react";
import { ScrollView, type StyleProp, View, type ViewStyle } from "react-native";

import { SPACING } from "../../theme/tokens";

/** Scrolls the nearest `ScrollArea` to `target`, one of its descendants. */
export const ScrollToViewContext = createContext<(target: View) => void>(noop);

interface ScrollAreaProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen or a dialog. */
export function ScrollArea({ children, style, contentStyle }: ScrollAreaProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollToView = useCallback((target: View) => {
    if (!contentRef.current) return;
    target.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.lg) }),
    );
  }, []);
  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" style={style}>
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
