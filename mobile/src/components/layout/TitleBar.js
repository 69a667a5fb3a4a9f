import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../constants/theme";
import { useIsTabScreen } from "../../hooks/useIsTabScreen";
import NotificationBell from "../notifications/NotificationBell";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

export default function TitleBar({ title, eyebrow, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  return (
    <Row style={styles.bar}>
      {isTabScreen ? (
        <IconButton icon="menu" label={t("common:menu")} onPress={navigation.openDrawer} />
      ) : (
        <IconButton icon="chevron-back" label={t("common:back")} onPress={navigation.goBack} />
      )}
      <View style={styles.titles}>
        {eyebrow ? (
          <Typography variant="badge" color="primary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {eyebrow}
          </Typography>
        ) : null}
        <Typography role="heading" variant="pageTitle" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Typography>
      </View>
      {action}
      {isTabScreen && <NotificationBell />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { flex: 1 },
});
