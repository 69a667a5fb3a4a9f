import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EMERGENCY_NUMBERS } from "../../constants/emergency";
import { colors, spacing } from "../../constants/theme";
import { dialPhoneNumber } from "../../utils/phoneCalls";
import { joinDetails } from "../../utils/text";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

const PRIMARY_NUMBER_COUNT = 2;

export default function EmergencyNumbers() {
  const { t } = useTranslation();

  function renderNumber({ service, phone, icon }, index) {
    const isPrimary = index < PRIMARY_NUMBER_COUNT;
    const color = isPrimary ? "onPrimary" : "primary";
    const serviceName = t(`emergency:services.${service}`);
    return (
      <Card
        key={phone}
        aria-label={joinDetails(t("emergency:call", { phone }), serviceName)}
        onPress={() => dialPhoneNumber(phone)}
        style={[styles.tile, isPrimary && styles.primaryTile]}
      >
        <Row gap="sm">
          <Icon name={icon} size={isPrimary ? 28 : 22} color={color} />
          <Typography
            variant={isPrimary ? "display" : "hero"}
            color={color}
            language="en"
            maxFontSizeMultiplier={1.2}
          >
            {phone}
          </Typography>
        </Row>
        <Typography variant="label" color={color} isCentered>
          {serviceName}
        </Typography>
      </Card>
    );
  }

  return <View style={styles.grid}>{EMERGENCY_NUMBERS.map(renderNumber)}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  primaryTile: { borderColor: colors.solidRed, backgroundColor: colors.solidRed },
});
