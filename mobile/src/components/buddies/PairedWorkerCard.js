import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { endBuddyPair } from "../../hooks/useBuddyPairs";
import { describePairedWorker } from "../../utils/buddies";
import MenuButton from "../layout/MenuButton";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";
import Card from "../ui/Card";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";

import OpenChatButton from "./OpenChatButton";

/** The supporter's view of one of their buddies. */
export default function PairedWorkerCard({ pair }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const endItem = {
    label: t("buddy:end.action"),
    icon: "heart-dislike",
    tone: "danger",
    onPress: () => endBuddyPair(pair),
  };
  return (
    <Card>
      <Row>
        <Avatar name={pair.workerName} userId={pair.workerId} size={52} />
        <TitleBlock
          title={t("common:politeName", { name: pair.workerName })}
          subtitle={describePairedWorker(pair)}
        />
        <MenuButton variant="plain" title={pair.workerName} items={[endItem]} />
      </Row>
      <ButtonRow>
        <OpenChatButton userId={pair.workerId} />
        <Button
          variant="tonal"
          icon="create"
          label={t("buddyOffice:visit.log")}
          onPress={() => navigation.navigate("VisitLogForm", { workerId: pair.workerId })}
        />
      </ButtonRow>
    </Card>
  );
}
