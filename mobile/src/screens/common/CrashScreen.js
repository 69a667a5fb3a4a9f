import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import StateMessage from "../../components/ui/StateMessage";
import { colors, spacing } from "../../constants/theme";

export default function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <StateMessage
        icon="alert-circle"
        tone="danger"
        title={t("common:crash.title")}
        message={t("common:crash.message")}
        actionLabel={t("common:retry")}
        onAction={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "center", padding: spacing.gutter, backgroundColor: colors.background },
});
