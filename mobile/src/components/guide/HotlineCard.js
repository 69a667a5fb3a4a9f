import { useTranslation } from "react-i18next";

import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

import CallButton from "./CallButton";

const TOPIC_ICONS = { daily_life: "home", residence: "id-card", work: "briefcase", wellbeing: "heart" };

export const HOTLINE_TOPICS = Object.keys(TOPIC_ICONS);

export default function HotlineCard({ hotline, menuButton }) {
  const { t } = useTranslation();
  const { name, topic, phone, note, checkedOn } = hotline;
  const checkStatus = checkedOn
    ? t("emergency:hotlines.checkedOn", { date: formatFullDate(checkedOn) })
    : t("emergency:hotlines.unchecked");
  return (
    <Card>
      <Row>
        <IconTile icon={TOPIC_ICONS[topic]} />
        <TitleBlock title={t(`emergency:hotlines.topics.${topic}`)} subtitle={joinDetails(name, note)} />
        {menuButton}
      </Row>
      <Row isSpread>
        <CallButton phone={phone} />
        <SyncTag record={hotline}>
          <Typography variant="secondary">{checkStatus}</Typography>
        </SyncTag>
      </Row>
    </Card>
  );
}
