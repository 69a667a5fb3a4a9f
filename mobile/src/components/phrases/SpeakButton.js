import { useTranslation } from "react-i18next";

import { useSpeech } from "../../hooks/useSpeech";
import { joinDetails } from "../../utils/text";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";

/** Reads the Japanese `text` aloud. Other props go to the Button, or to the IconButton if `isIconOnly`. */
export default function SpeakButton({ text, isSlow, isIconOnly, ...buttonProps }) {
  const { t } = useTranslation();
  const { isSpeaking, toggleSpeech } = useSpeech(text, isSlow);
  const idleIcon = isSlow ? "volume-low" : "volume-high";
  const label = t(isSlow ? "phrases:listenSlowly" : "phrases:listen");
  const sharedProps = { icon: isSpeaking ? "stop" : idleIcon, onPress: toggleSpeech, ...buttonProps };
  if (isIconOnly) return <IconButton label={joinDetails(label, text)} {...sharedProps} />;
  return <Button variant="tonal" label={label} {...sharedProps} />;
}
