import { useTranslation } from "react-i18next";

import { useEmergencyCard } from "../../hooks/useEmergencyCard";
import SpeakButton from "../phrases/SpeakButton";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import QueryContent from "../ui/QueryContent";
import SectionHeading from "../ui/SectionHeading";
import Typography from "../ui/Typography";
import ContactCard from "../users/ContactCard";

/** The signed-in worker's address, large enough to show to a stranger, and the assigned staff member's contact. */
export default function PersonalEmergencyDetails() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t("emergency:myAddress")} />
      <QueryContent query={useEmergencyCard()} isInline skeletonRowCount={1}>
        {({ address, assignedStaff }) => (
          <>
            {address ? (
              <Card>
                <Typography selectable variant="hero" language="ja">
                  {address}
                </Typography>
                <SpeakButton text={address} />
              </Card>
            ) : (
              <Notice tone="neutral" message={t("emergency:noAddress")} />
            )}
            {assignedStaff && (
              <>
                <SectionHeading title={t("emergency:myOfficer")} />
                <ContactCard person={assignedStaff} />
              </>
            )}
          </>
        )}
      </QueryContent>
    </>
  );
}
