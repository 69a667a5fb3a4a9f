import { useTranslation } from "react-i18next";

import { NOTIFICATION_APPEARANCES } from "../../constants/notifications";
import { formatDateTime } from "../../utils/formatDates";
import SyncTag from "../outbox/SyncTag";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

const PREVIEW_LINE_COUNT = 3;

/** A pressable card shortens its text. `children` follow the text. */
export default function AnnouncementCard({ announcement, onPress, children }) {
  const { t } = useTranslation();
  const textProps = onPress ? { numberOfLines: PREVIEW_LINE_COUNT } : { selectable: true };
  return (
    <Card onPress={onPress}>
      <Row isWrapping>
        <IconTile {...NOTIFICATION_APPEARANCES.announcements} />
        <TitleBlock title={announcement.senderName} subtitle={formatDateTime(announcement.createdAt)} />
        <SyncTag record={announcement} />
      </Row>
      {announcement.templateKey && (
        <Typography variant="label" {...textProps}>
          {t(`domain:announcementTemplates.${announcement.templateKey}`)}
        </Typography>
      )}
      {announcement.body && <Typography {...textProps}>{announcement.body}</Typography>}
      {children}
    </Card>
  );
}
