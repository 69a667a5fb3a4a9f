import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { joinDetails } from "../../utils/text";
import Icon from "../ui/Icon";
import Touchable from "../ui/Touchable";
import Typography from "../ui/Typography";

/** The content of an InputBox that opens a picker. `text` is the current choice. */
export default function PickerTrigger({ label, text, onPress }) {
  const { t } = useTranslation();

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable aria-label={joinDetails(label, text)} onPress={openPicker} style={styles.trigger}>
      <Typography color={text ? "text" : "placeholder"} style={styles.text}>
        {text || t("common:choose")}
      </Typography>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: spacing.xs,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
