import { useTranslation } from "react-i18next";

import { isMeetingIncomplete } from "../../utils/interviews";
import { getMeetingState } from "../../utils/meetings";
import SyncTag from "../outbox/SyncTag";
import Row from "../ui/Row";
import Tag from "../ui/Tag";

const STATE_STYLES = {
  no_issues: { tone: "success", icon: "checkmark-circle" },
  open: { tone: "danger", icon: "alert-circle" },
  draft: { tone: "warning", icon: "flag" },
  filed: { tone: "success", icon: "shield-checkmark" },
  no_report_needed: { tone: "neutral", icon: "checkmark-circle-outline" },
  voided: { tone: "neutral", icon: "close-circle-outline" },
};

export default function MeetingStateTag({ meeting }) {
  const { t } = useTranslation();
  const state = getMeetingState(meeting);
  return (
    <Row gap="sm" isWrapping>
      <Tag {...STATE_STYLES[state]} label={t(`meetings:states.${state}`)} />
      {isMeetingIncomplete(meeting) && (
        <Tag tone="warning" icon="warning" label={t("interviewsOffice:incomplete")} />
      )}
      <SyncTag record={meeting.report?.syncStatus ? meeting.report : meeting} />
    </Row>
  );
}
