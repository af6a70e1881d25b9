import { type RefObject, useEffect, useRef, useState } from "react";
import { Keyboard, type ScrollView, TextInput, type View } from "react-native";
import { SIZE } from "../theme/metrics";

type KeyboardScroll = {
  scrollRef: RefObject<ScrollView | null>;
  /** The view that wraps the scrolling content. */
  contentRef: RefObject<View | null>;
  isKeyboardVisible: boolean;
  /** Call it when the scroll view's height changes. */
  scrollToFocusedInput: () => void;
};

/** Keeps the focused field, with its label, in the area that the keyboard leaves visible. */
export const useKeyboardScroll = (): KeyboardScroll => {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [isKeyboardVisible, setKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setKeyboardVisible(true)),
      Keyboard.addListener("keyboardDidHide", () => setKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  const scrollToFocusedInput = (): void => {
    if (!isKeyboardVisible || contentRef.current === null) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - SIZE.touchTarget) }),
    );
  };

  useEffect(scrollToFocusedInput, [isKeyboardVisible]);

  return { scrollRef, contentRef, isKeyboardVisible, scrollToFocusedInput };
};
