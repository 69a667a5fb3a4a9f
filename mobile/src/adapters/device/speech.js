import { getAvailableVoicesAsync, speak, stop } from "expo-speech";

// Android builds a Locale from the whole string, so "ja-JP" would select the default language.
const LANGUAGE = "ja";

export async function hasJapaneseVoice() {
  return (await getAvailableVoicesAsync()).some((voice) => voice.language.split(/[-_]/)[0] === LANGUAGE);
}

/** Resolves when the utterance ends or is stopped. `rate` 1 is the normal speed. */
export function speakJapanese(text, rate) {
  return new Promise((resolve, reject) => {
    speak(text, {
      language: LANGUAGE,
      rate,
      // iOS then gives speech its own audio session, independent of a call's or a video's.
      useApplicationAudioSession: false,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}

export const stopSpeech = () => stop();
