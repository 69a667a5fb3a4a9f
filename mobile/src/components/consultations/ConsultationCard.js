import { useNavigation } from "@react-navigation/native";

import { getTopicName } from "../../utils/consultations";
import { formatDateTime } from "../../utils/formatDates";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";
import Typography from "../ui/Typography";
import ConsultationMatter from "./ConsultationMatter";
import ConsultationStatusTag from "./ConsultationStatusTag";

export default function ConsultationCard({ consultation }) {
  const navigation = useNavigation();
  const { id, topic, statementKeys, message, workerId, workerName } = consultation;
  return (
    <Card onPress={() => navigation.navigate("Consultation", { consultationId: id })}>
      <Row>
        <Avatar name={workerName} userId={workerId} />
        <TitleBlock title={workerName} subtitle={getTopicName(topic)} />
        <Icon name="chevron-forward" size={18} />
      </Row>
      <ConsultationMatter
        topic={topic}
        statementKeys={statementKeys}
        message={message}
        messageLineCount={2}
      />
      <Row isSpread>
        <ConsultationStatusTag consultation={consultation} />
        <Typography variant="secondary">{formatDateTime(consultation.receivedAt)}</Typography>
      </Row>
    </Card>
  );
}
