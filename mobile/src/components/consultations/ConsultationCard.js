import { useNavigation } from "@react-navigation/native";

import { getTopicName } from "../../utils/consultations";
import { formatDateTime } from "../../utils/formatDates";
import Card from "../ui/Card";
import PersonHeader from "../ui/PersonHeader";
import Row from "../ui/Row";
import Typography from "../ui/Typography";

import ConsultationMatter from "./ConsultationMatter";
import ConsultationStatusTag from "./ConsultationStatusTag";

export default function ConsultationCard({ consultation }) {
  const navigation = useNavigation();
  const { id, topic, statementKeys, message, workerId, workerName } = consultation;
  return (
    <Card onPress={() => navigation.navigate("Consultation", { consultationId: id })}>
      <PersonHeader hasChevron name={workerName} userId={workerId} subtitle={getTopicName(topic)} />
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
