import sortBy from "lodash/sortBy";

import { useConsultationReplies } from "../../hooks/useConsultations";
import { toTimestamp } from "../../utils/dates";
import { formatDateTime } from "../../utils/formatDates";
import SyncTag from "../outbox/SyncTag";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import QueryContent from "../ui/QueryContent";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";

function ReplyCard({ reply }) {
  return (
    <Card>
      <Row>
        <Avatar name={reply.authorName} userId={reply.authorId} size={36} />
        <TitleBlock
          titleVariant="label"
          title={reply.authorName}
          subtitle={formatDateTime(reply.createdAt)}
        />
      </Row>
      <Typography selectable>{reply.message}</Typography>
      <SyncTag record={reply} />
    </Card>
  );
}

export default function ReplyList({ consultationId }) {
  return (
    <QueryContent query={useConsultationReplies(consultationId)} isInline skeletonRowCount={1}>
      {(replies) =>
        sortBy(replies, (reply) => toTimestamp(reply.createdAt)).map((reply) => (
          <ReplyCard key={reply.id} reply={reply} />
        ))
      }
    </QueryContent>
  );
}
