import { useEffect, useRef, useState } from "react";

import { getAdapters } from "../adapters/registry";
import i18n from "../i18n";
import { showErrorToast } from "../store/toast";
import { reportError, UserFacingError } from "../utils/errors";

const NORMAL_RATE = 1;
const SLOW_RATE = 0.6;

/** Reads the Japanese `text` aloud. Starting one utterance stops any other, and so does unmounting. */
export function useSpeech(text, isSlow) {
  const { speech } = getAdapters();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const isSpeakingRef = useRef(false);

  useEffect(() => {
    return () => {
      if (isSpeakingRef.current) speech.stopSpeech().catch(reportError);
    };
  }, [speech]);

  function updateIsSpeaking(value) {
    isSpeakingRef.current = value;
    setIsSpeaking(value);
  }

  async function toggleSpeech() {
    await speech.stopSpeech();
    if (isSpeaking) return;
    if (!(await speech.hasJapaneseVoice())) throw new UserFacingError(i18n.t("phrases:noVoice"));
    updateIsSpeaking(true);
    // Not awaited, so that the control can be pressed again to stop.
    speech
      .speakJapanese(text, isSlow ? SLOW_RATE : NORMAL_RATE)
      .catch(showErrorToast)
      .finally(() => updateIsSpeaking(false));
  }

  return { isSpeaking, toggleSpeech };
}

/** False until the phone has reported its voices. */
export function useIsJapaneseVoiceMissing() {
  const [isMissing, setIsMissing] = useState(false);
  useEffect(() => {
    getAdapters()
      .speech.hasJapaneseVoice()
      .then((hasVoice) => setIsMissing(!hasVoice), reportError);
  }, []);
  return isMissing;
}
