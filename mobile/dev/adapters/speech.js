const VOICE_LIST_TIMEOUT_MS = 500;
const STOP_REASONS = ["interrupted", "canceled"];

/** A browser loads its voices lazily, and one without voices never fires the event. */
function waitForVoiceList() {
  return new Promise((resolve) => {
    window.speechSynthesis.addEventListener("voiceschanged", resolve, { once: true });
    setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
  });
}

export async function hasJapaneseVoice() {
  if (window.speechSynthesis.getVoices().length === 0) await waitForVoiceList();
  return window.speechSynthesis.getVoices().some((voice) => voice.lang.startsWith("ja"));
}

export function speakJapanese(text, rate) {
  return new Promise((resolve, reject) => {
    const onerror = ({ error }) => (STOP_REASONS.includes(error) ? resolve() : reject(new Error(error)));
    const utterance = new window.SpeechSynthesisUtterance(text);
    window.speechSynthesis.speak(Object.assign(utterance, { lang: "ja", rate, onend: resolve, onerror }));
  });
}

export const stopSpeech = async () => window.speechSynthesis.cancel();
