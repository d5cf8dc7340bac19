import { type RefObject, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';

import { SECONDS_PER_HOUR } from '@/configs/time';
import { useReduceMotion } from '@/hooks/useReduceMotion';

import { getOffsetX, getSlotStart, type GuideGeometry, type GuidePosition } from './geometry';

/** An animation over a longer distance would mount and request every hour that it passes. */
const MAX_ANIMATED_SECONDS = 2 * SECONDS_PER_HOUR;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

export interface GuideScroll {
  /** In whole slots and rows, so that most scroll events cause no render. */
  position: GuidePosition;
  horizontalRef: RefObject<ScrollView | null>;
  verticalRef: RefObject<ScrollView | null>;
  handleHorizontalScroll(event: ScrollEvent): void;
  handleVerticalScroll(event: ScrollEvent): void;
  scrollToTime(seconds: number): void;
  scrollToFirstRow(): void;
}

export function useGuideScroll(geometry: GuideGeometry): GuideScroll {
  const isMotionReduced = useReduceMotion();
  const horizontalRef = useRef<ScrollView>(null);
  const verticalRef = useRef<ScrollView>(null);
  const exactSeconds = useRef(geometry.timeline.start);
  const exactRowIndex = useRef(0);
  const [slotStart, setSlotStart] = useState(geometry.timeline.start);
  const [rowIndex, setRowIndex] = useState(0);
  const { rowHeight } = geometry;

  // These keep the same hour and channel in view when the timeline advances or the text is resized.
  useLayoutEffect(() => {
    const x = Math.max(getOffsetX(geometry, exactSeconds.current), 0);
    horizontalRef.current?.scrollTo({ x, animated: false });
  }, [geometry]);
  useLayoutEffect(() => {
    verticalRef.current?.scrollTo({ y: exactRowIndex.current * rowHeight, animated: false });
  }, [rowHeight]);

  const updateTime = useCallback(
    (seconds: number) => {
      exactSeconds.current = seconds;
      setSlotStart(getSlotStart(geometry, seconds));
    },
    [geometry],
  );

  const handleHorizontalScroll = useCallback(
    ({ nativeEvent }: ScrollEvent) =>
      updateTime(geometry.timeline.start + nativeEvent.contentOffset.x / geometry.pointsPerSecond),
    [geometry, updateTime],
  );

  function handleVerticalScroll({ nativeEvent }: ScrollEvent): void {
    exactRowIndex.current = Math.max(nativeEvent.contentOffset.y / rowHeight, 0);
    setRowIndex(Math.floor(exactRowIndex.current));
  }

  const scrollToTime = useCallback(
    (seconds: number) => {
      const isNear = Math.abs(seconds - exactSeconds.current) <= MAX_ANIMATED_SECONDS;
      const animated = isNear && !isMotionReduced;
      horizontalRef.current?.scrollTo({ x: getOffsetX(geometry, seconds), animated });
      if (!animated) {
        updateTime(seconds);
      }
    },
    [geometry, isMotionReduced, updateTime],
  );

  const scrollToFirstRow = useCallback(() => {
    verticalRef.current?.scrollTo({ y: 0, animated: false });
    exactRowIndex.current = 0;
    setRowIndex(0);
  }, []);

  return {
    position: { seconds: slotStart, rowIndex },
    horizontalRef,
    verticalRef,
    handleHorizontalScroll,
    handleVerticalScroll,
    scrollToTime,
    scrollToFirstRow,
  };
}
