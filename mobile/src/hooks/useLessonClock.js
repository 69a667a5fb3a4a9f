import { useSyncExternalStore } from "react";

import { getNow } from "../utils/clock";
import { formatCountdown, getLessonPhase } from "../utils/lessons";

const TICK_INTERVAL_MS = 1000;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

// Both hooks check every second, and render again only when their result changes.

export const useLessonPhase = (lesson) =>
  useSyncExternalStore(subscribeToClock, () => getLessonPhase(lesson, getNow()));

export const useCountdownText = (lesson) =>
  useSyncExternalStore(subscribeToClock, () => formatCountdown(lesson, getNow()));
