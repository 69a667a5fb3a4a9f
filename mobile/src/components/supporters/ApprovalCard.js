import { useTranslation } from "react-i18next";

import { formatLanguageList } from "../../utils/languageList";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";
import ApprovalStatusTag from "./ApprovalStatusTag";

export default function ApprovalCard({ supporter, onPress }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row>
        <Avatar name={supporter.displayName} userId={supporter.id} />
        <TitleBlock
          title={supporter.displayName}
          subtitle={supporter.area || t("supportersOffice:approvals.noProfile")}
        />
        <Icon name="chevron-forward" size={18} />
      </Row>
      <Row isSpread>
        <ApprovalStatusTag supporter={supporter} />
        <Typography variant="secondary">{formatLanguageList(supporter.languages)}</Typography>
      </Row>
    </Card>
  );
}
