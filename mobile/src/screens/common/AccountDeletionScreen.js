import { useTranslation } from "react-i18next";

import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import Button from "../../components/ui/Button";
import Card from "../../components/ui/Card";
import IconTile from "../../components/ui/IconTile";
import NeedsConnection from "../../components/ui/NeedsConnection";
import Row from "../../components/ui/Row";
import SectionHeading from "../../components/ui/SectionHeading";
import Typography from "../../components/ui/Typography";
import { useIsOnline } from "../../hooks/useConnection";
import { requestConfirmation, showToast } from "../../hooks/useFeedback";
import { deleteOwnAccount, downloadAccountData } from "../../hooks/useProfile";
import { useCurrentUser } from "../../hooks/useSession";

function ConsequenceRow({ icon, tone, text }) {
  return (
    <Row>
      <IconTile icon={icon} tone={tone} size={36} />
      <Typography>{text}</Typography>
    </Row>
  );
}

export default function AccountDeletionScreen() {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isOnline = useIsOnline();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t("profile:deletion.title"),
      message: t("profile:deletion.warning"),
      confirmLabel: t("profile:deletion.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteOwnAccount();
    showToast(t("profile:deletion.done"));
  }

  return (
    <Screen
      title={t("profile:deletion.title")}
      footer={
        <Button variant="danger" icon="trash" label={t("profile:deletion.title")} onPress={confirmDeletion} />
      }
    >
      <ScrollBody>
        {!isOnline && <NeedsConnection isInline />}
        <SectionHeading title={t("profile:deletion.removed")} />
        <Card>
          <ConsequenceRow icon="person" tone="danger" text={t("profile:deletion.contactDetails")} />
          <ConsequenceRow icon="chatbubbles" tone="danger" text={t("profile:deletion.messages")} />
          {["worker", "supporter"].includes(role) && (
            <ConsequenceRow icon="people" tone="danger" text={t("profile:deletion.activities")} />
          )}
        </Card>
        <SectionHeading title={t("profile:deletion.retained")} />
        <Card>
          <ConsequenceRow icon="document-text" text={t("profile:deletion.supportRecords")} />
          {role === "worker" && (
            <ConsequenceRow icon="id-card" text={t("profile:deletion.residenceRecord")} />
          )}
          {role === "staff" && (
            <ConsequenceRow icon="people" text={t("lifecycleOffice:casesAfterDeletion")} />
          )}
        </Card>
        <Button
          variant="tonal"
          icon="download-outline"
          label={t("profile:download")}
          onPress={downloadAccountData}
        />
      </ScrollBody>
    </Screen>
  );
}
