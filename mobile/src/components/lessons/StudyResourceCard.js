import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import SyncTag from "../outbox/SyncTag";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

const KIND_TILES = { class: { icon: "people", tone: "exchange" }, link: { icon: "globe", tone: "guidance" } };

/** `action` is an element shown beside the title. */
export default function StudyResourceCard({ studyResource, action }) {
  const { t } = useTranslation();
  const { kind, title, notes, schedule, place, url } = studyResource;
  const details = [
    { icon: "time-outline", text: schedule },
    { icon: "location-outline", text: place },
  ].filter(({ text }) => text && kind === "class");
  return (
    <Card>
      <Row>
        <IconTile {...KIND_TILES[kind]} />
        <TitleBlock title={title} subtitle={t(`lessons:study.kinds.${kind}`)} />
        {action}
      </Row>
      {details.map(({ icon, text }) => (
        <Row key={icon} gap="sm">
          <Icon name={icon} size={18} color="primary" />
          <Typography selectable>{text}</Typography>
        </Row>
      ))}
      {notes ? (
        <Typography selectable color="textSecondary">
          {notes}
        </Typography>
      ) : null}
      <SyncTag record={studyResource} />
      {url && (
        <Button
          role="link"
          variant="tonal"
          icon="open-outline"
          label={t("lessons:study.openLink")}
          onPress={() => Linking.openURL(url)}
        />
      )}
    </Card>
  );
}
