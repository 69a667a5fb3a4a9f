import { useTranslation } from "react-i18next";

import { formatFullDate } from "../../utils/formatDates";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

import SignatureImage from "./SignatureImage";

export default function SignatureCard({ briefing, isStaff }) {
  const { t } = useTranslation();
  const lacksDeclaration = briefing.kind === "guidance" && !briefing.noDepositDeclared;
  return (
    <Card>
      <Row>
        <IconTile icon="lock-closed" tone="success" />
        <TitleBlock
          title={t("briefings:signedOn", { date: formatFullDate(briefing.signedOn) })}
          subtitle={t("briefings:lockHint")}
        />
      </Row>
      {briefing.signaturePath && <SignatureImage path={briefing.signaturePath} />}
      {briefing.noDepositDeclared && (
        <Typography variant="secondary">{t("domain:briefingDeclarations.noDeposit")}</Typography>
      )}
      {isStaff && lacksDeclaration && <Notice tone="warning" message={t("briefingsOffice:noDeclaration")} />}
      {isStaff && briefing.accessResetAt && (
        <Notice
          tone="warning"
          message={t("briefingsOffice:accessReset", { date: formatFullDate(briefing.accessResetAt) })}
        />
      )}
    </Card>
  );
}
