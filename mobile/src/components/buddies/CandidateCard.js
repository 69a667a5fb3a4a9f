import { useTranslation } from "react-i18next";

import { describeSupporter } from "../../utils/buddies";
import { joinDetails } from "../../utils/text";
import Button from "../ui/Button";
import Card from "../ui/Card";
import PersonHeader from "../ui/PersonHeader";
import Row from "../ui/Row";
import Tag from "../ui/Tag";

export default function CandidateCard({ candidate, onPropose }) {
  const { t } = useTranslation();
  const { id, displayName, buddyCount } = candidate;
  return (
    <Card>
      <PersonHeader
        name={displayName}
        userId={id}
        subtitle={describeSupporter(candidate.area, candidate.languages)}
      />
      <Row isSpread>
        {candidate.isSuspended ? (
          <Tag tone="warning" icon="pause-circle" label={t("buddyOffice:candidates.suspended")} />
        ) : (
          <Tag
            tone={buddyCount === 0 ? "success" : "info"}
            icon="heart"
            label={t("buddyOffice:candidates.load", { buddyCount })}
          />
        )}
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
