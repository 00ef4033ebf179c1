import { useRef } from 'react';

const ROOM_ABOVE = 12;

/** Lets a long form scroll to the first of some named parts. Give each `ref={anchor(name)}`. */
export function useAnchors() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const anchors = useRef(new Map());

  const anchor = (name) => (view) => void anchors.current.set(name, view);

  const topOf = (view) =>
    new Promise((resolve) => view.measureLayout(contentRef.current, (_x, y) => resolve(y)));

  const scrollTo = (y) => scrollRef.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE) });

  async function scrollToFirst(names) {
    const views = names.map((name) => anchors.current.get(name)).filter(Boolean);
    scrollTo(views.length > 0 ? Math.min(...(await Promise.all(views.map(topOf)))) : 0);
  }

  return { scrollRef, contentRef, anchor, scrollToFirst };
}
