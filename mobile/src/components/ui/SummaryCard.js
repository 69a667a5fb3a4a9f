import Card from "./Card";
import IconTile from "./IconTile";
import Row from "./Row";
import TitleBlock from "./TitleBlock";

/** The first card of a detail screen: the record's icon and title, then `children`. */
export default function SummaryCard({ icon, tone, title, subtitle, children }) {
  return (
    <Card>
      <Row>
        <IconTile icon={icon} tone={tone} size={56} />
        <TitleBlock titleVariant="section" title={title} subtitle={subtitle} />
      </Row>
      {children}
    </Card>
  );
}
