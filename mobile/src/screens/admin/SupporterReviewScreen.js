import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import FailedChanges from "../../components/outbox/FailedChanges";
import ApprovalStatusTag from "../../components/supporters/ApprovalStatusTag";
import SupporterDetails from "../../components/supporters/SupporterDetails";
import Button from "../../components/ui/Button";
import ButtonRow from "../../components/ui/ButtonRow";
import Card from "../../components/ui/Card";
import TitleBlock from "../../components/ui/TitleBlock";
import Typography from "../../components/ui/Typography";
import ContactCard from "../../components/users/ContactCard";
import { useSupporter } from "../../hooks/useSupporters";
import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";

const DECISIONS_BY_STATUS = {
  pending: ["reject", "approve"],
  approved: ["revoke"],
  rejected: ["approve"],
  revoked: ["approve"],
};
const BUTTON_VARIANTS = { approve: "success", reject: "outline", revoke: "dangerTonal" };

function SupporterReview({ supporter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = !supporter.syncStatus && (
    <ButtonRow>
      {DECISIONS_BY_STATUS[supporter.approvalStatus].map((decision) => (
        <Button
          key={decision}
          variant={BUTTON_VARIANTS[decision]}
          label={t(`supportersOffice:decisions.${decision}.action`)}
          onPress={() => navigation.navigate("SupporterDecision", { supporterId: supporter.id, decision })}
        />
      ))}
    </ButtonRow>
  );

  return (
    <Screen
      title={t("common:roles.supporter")}
      eyebrow={t("supportersOffice:approvals.title")}
      footer={footer}
    >
      <ScrollBody isRefreshable>
        <FailedChanges recordId={supporter.id} />
        <ContactCard person={supporter} trailing={<ApprovalStatusTag supporter={supporter} />} />
        <SupporterDetails supporter={supporter} />
        {supporter.reviewedAt && (
          <Card>
            <TitleBlock
              title={t(
                supporter.approvalStatus === "approved" ? "supportersOffice:identityCheck" : "common:reason",
              )}
              subtitle={joinDetails(supporter.reviewedByName, formatFullDate(supporter.reviewedAt))}
            />
            <Typography selectable>{supporter.reviewNote}</Typography>
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}

export default function SupporterReviewScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate query={useSupporter(route.params.supporterId)} title={t("common:roles.supporter")}>
      {(supporter) => <SupporterReview supporter={supporter} />}
    </QueryGate>
  );
}
