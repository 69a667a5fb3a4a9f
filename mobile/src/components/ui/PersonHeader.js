import Avatar from "./Avatar";
import Icon from "./Icon";
import Row from "./Row";
import TitleBlock from "./TitleBlock";

/** The first line of a Card about a person. `hasChevron` marks a pressable card. */
export default function PersonHeader({ name, userId, subtitle, hasChevron }) {
  return (
    <Row>
      <Avatar name={name} userId={userId} />
      <TitleBlock title={name} subtitle={subtitle} />
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </Row>
  );
}
