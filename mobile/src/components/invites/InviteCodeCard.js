import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { getAdapters } from "../../adapters/registry";
import { spacing } from "../../constants/theme";
import { formatFullDate } from "../../utils/formatDates";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Typography from "../ui/Typography";

import QrCode from "./QrCode";

/** A newly issued invite, as text and as a QR code. It is shared in the recipient's `language`. */
export default function InviteCodeCard({ invite, language }) {
  const { t } = useTranslation();

  const shareInvite = () =>
    getAdapters().textSharing.shareText(t("auth:inviteMessage", { lng: language, code: invite.inviteCode }));

  return (
    <>
      <Card style={styles.card}>
        <View accessible role="img" aria-label={t("workersOffice:invite.qrCode")}>
          <QrCode value={invite.inviteCode} />
        </View>
        <Typography selectable variant="hero" isCentered>
          {invite.inviteCode}
        </Typography>
        <Typography variant="secondary" isCentered>
          {t("workersOffice:invite.validity", { date: formatFullDate(invite.expiresAt) })}
        </Typography>
      </Card>
      <Button icon="share-outline" label={t("workersOffice:invite.share")} onPress={shareInvite} />
    </>
  );
}

const styles = StyleSheet.create({ card: { alignItems: "center", paddingVertical: spacing.section } });
