import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { requestConfirmation, showToast } from "../../hooks/useFeedback";
import { revokeInvite } from "../../hooks/useInvites";
import { getNow } from "../../utils/clock";
import { toTimestamp } from "../../utils/dates";
import { formatDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import PersonHeader from "../ui/PersonHeader";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import Typography from "../ui/Typography";

export default function PendingInviteCard({ invite }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = toTimestamp(invite.expiresAt) <= getNow().getTime();
  const date = formatDate(invite.expiresAt);

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t("adminOffice:invites.revokeTitle", { name: invite.displayName }),
      message: t("adminOffice:invites.revokeMessage"),
      confirmLabel: t("adminOffice:invites.revoke"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeInvite(invite.id);
    showToast(t("adminOffice:invites.revoked"));
  }

  return (
    <Card>
      <PersonHeader
        name={invite.displayName}
        subtitle={joinDetails(t(`common:roles.${invite.role}`), invite.orgName)}
      />
      <Row isSpread>
        {isExpired ? (
          <Tag tone="danger" icon="alert-circle" label={t("adminOffice:invites.expired", { date })} />
        ) : (
          <Tag icon="time" label={t("adminOffice:invites.validUntil", { date })} />
        )}
        <Typography variant="secondary">
          {t("adminOffice:invites.issuedOn", { date: formatDate(invite.createdAt) })}
        </Typography>
      </Row>
      <ButtonRow>
        <Button variant="outline" label={t("adminOffice:invites.revoke")} onPress={confirmRevocation} />
        <Button
          variant="tonal"
          label={t("adminOffice:invites.resend")}
          onPress={() => navigation.navigate("UserInvite", { userId: invite.userId })}
        />
      </ButtonRow>
    </Card>
  );
}
