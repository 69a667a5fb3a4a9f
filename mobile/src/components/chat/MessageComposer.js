import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useDraftState } from "../../hooks/useDraftState";
import { chooseFiles } from "../../hooks/useFiles";
import Chip from "../ui/Chip";
import FilterBar from "../ui/FilterBar";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import TextBox from "../ui/TextBox";

import QuickPhraseSheet from "./QuickPhraseSheet";

const MAX_MESSAGE_LENGTH = 4000;

/** `onSend` takes the content of useOutgoingMessages' sendMessage. */
export default function MessageComposer({ threadId, onSend }) {
  const { t } = useTranslation();
  const [text, updateText] = useDraftState(`message:${threadId}`, "");
  const [isPhraseSheetVisible, setIsPhraseSheetVisible] = useState(false);
  const body = text.trim();
  const isTooLong = body.length > MAX_MESSAGE_LENGTH;
  const canSend = body !== "" && !isTooLong;

  function sendText() {
    onSend({ kind: "text", body });
    updateText(() => "");
  }

  function sendPhrase(phraseKey) {
    setIsPhraseSheetVisible(false);
    onSend({ kind: "phrase", phraseKey });
  }

  async function sendPhotos() {
    for (const file of await chooseFiles({ kinds: ["image"] })) onSend({ kind: "photo", file });
  }

  return (
    <>
      {body === "" && (
        <FilterBar>
          <Chip
            role="button"
            icon="language"
            label={t("chat:phrases.title")}
            onPress={() => setIsPhraseSheetVisible(true)}
          />
          <Chip role="button" icon="camera" label={t("domain:messageKinds.photo")} onPress={sendPhotos} />
        </FilterBar>
      )}
      {isTooLong && (
        <Notice
          tone="danger"
          message={t("domain:validation.string_too_long", { max_length: MAX_MESSAGE_LENGTH })}
        />
      )}
      <Row gap="sm" style={styles.inputRow}>
        <TextBox
          multiline
          aria-label={t("chat:message")}
          placeholder={t("chat:message")}
          value={text}
          onChangeText={(newText) => updateText(() => newText)}
          isInvalid={isTooLong}
          style={styles.box}
          inputStyle={styles.input}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t("chat:send")}
          hasHaptics
          disabled={!canSend}
          onPress={sendText}
        />
      </Row>
      {isPhraseSheetVisible && (
        <QuickPhraseSheet onChoose={sendPhrase} onClose={() => setIsPhraseSheetVisible(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inputRow: { alignItems: "flex-end" },
  box: { flex: 1 },
  input: { minHeight: 0, maxHeight: 120, textAlignVertical: "center" },
});
