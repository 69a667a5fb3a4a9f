import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeSupporter } from "../../utils/buddies";
import { joinDetails } from "../../utils/text";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Tag from "../ui/Tag";
import TitleBlock from "../ui/TitleBlock";

export default function CandidateCard({ candidate, onPropose }) {
  const { t } = useTranslation();
  const { id, displayName, buddyCount } = candidate;
  return (
    <Card>
      <Row>
        <Avatar name={displayName} userId={id} />
        <TitleBlock title={displayName} subtitle={describeSupporter(candidate.area, candidate.languages)} />
      </Row>
      <Row isSpread>
        <View>
          {candidate.isSuspended ? (
            <Tag tone="warning" icon="pause-circle" label={t("buddyOffice:candidates.suspended")} />
          ) : (
            <Tag
              tone={buddyCount === 0 ? "success" : "info"}
              icon="heart"
              label={t("buddyOffice:candidates.load", { buddyCount })}
            />
          )}
        </View>
        <Button
          variant="tonal"
          label={t("buddyOffice:candidates.ask")}
          aria-label={joinDetails(t("buddyOffice:candidates.ask"), displayName)}
          onPress={onPropose}
        />
      </Row>
    </Card>
  );
}
