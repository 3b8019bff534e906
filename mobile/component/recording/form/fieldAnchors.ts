import { createContext, useContext, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, TextInput, View } from 'react-native';

/** A request to bring a field into view. Each request is a new object. */
export type Target = { field: string; focus: boolean } | null;

export interface FieldAnchors {
  scroller: RefObject<ScrollView | null>;
  page: RefObject<View | null>;
  target: Target;
  setTarget: (target: Target) => void;
}

export const FieldAnchorsContext = createContext<FieldAnchors | null>(null);

export function useFieldAnchors(): FieldAnchors {
  const [target, setTarget] = useState<Target>(null);
  return { scroller: useRef(null), page: useRef(null), target, setTarget };
}

export function useAnchors(): FieldAnchors {
  const anchors = useContext(FieldAnchorsContext);
  if (!anchors) throw new Error('A draft’s fields belong inside its form');
  return anchors;
}

interface Anchor {
  frame: RefObject<View | null>;
  input: RefObject<TextInput | null>;
  /** Puts the field at the top of the page, so that its matches show above the keyboard. */
  raise: () => void;
}

/** Lets an error, or a link on Review, scroll to this field and focus it. */
export function useFieldAnchor(field: string): Anchor {
  const { scroller, page, target, setTarget } = useAnchors();
  const frame = useRef<View>(null);
  const input = useRef<TextInput>(null);

  useEffect(() => {
    if (target?.field !== field) return;
    // A frame later, so that a section which has just unfolded has been laid out.
    const request = requestAnimationFrame(() => {
      if (target.focus) input.current?.focus();
      if (page.current) {
        frame.current?.measureLayout(page.current, (_x, y) => scroller.current?.scrollTo({ y }));
      }
      setTarget(null);
    });
    return () => cancelAnimationFrame(request);
  }, [field, page, scroller, setTarget, target]);

  return { frame, input, raise: () => setTarget({ field, focus: false }) };
}
