import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CANDIDATE_STATUS_TAGS } from "../../constants/jobChange";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";
import Tag from "../ui/Tag";

export default function CandidateSection({ jobChange, canEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = (employer) => navigation.navigate("JobCandidateForm", { caseId: jobChange.id, employer });
  return (
    <>
      <SectionHeading
        title={t("jobChange:candidates.title")}
        actionLabel={t("common:add")}
        onAction={canEdit ? () => openForm() : undefined}
      />
      {jobChange.candidates.length === 0 ? (
        <Notice tone="neutral" icon="business" message={t("jobChange:candidates.empty")} />
      ) : (
        <RowGroup>
          {jobChange.candidates.map(({ employer, status }) => (
            <ListRow
              key={employer}
              isCompact
              icon="business"
              tone="job_change"
              title={employer}
              trailing={
                <Tag
                  {...CANDIDATE_STATUS_TAGS[status]}
                  label={t(`jobChange:candidates.statuses.${status}`)}
                />
              }
              onPress={canEdit ? () => openForm(employer) : undefined}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
