import { useTranslation } from "react-i18next";

import { formatLanguageList } from "../../utils/languageList";
import Card from "../ui/Card";
import PersonHeader from "../ui/PersonHeader";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

import ApprovalStatusTag from "./ApprovalStatusTag";

export default function ApprovalCard({ supporter, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <PersonHeader
        hasChevron
        name={supporter.displayName}
        userId={supporter.id}
        subtitle={supporter.area || t("supportersOffice:approvals.noProfile")}
      />
      <Row isSpread>
        <ApprovalStatusTag supporter={supporter} />
        <Typography variant="secondary">{formatLanguageList(supporter.languages)}</Typography>
      </Row>
    </Card>
  );
}
