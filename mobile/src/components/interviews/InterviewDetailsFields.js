import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { INTERVIEW_MAX_NAME_LENGTH } from "../../constants/interviews";
import { SUPERVISOR_FIELDS } from "../../utils/meetingForm";
import { joinDetails } from "../../utils/text";
import ChoiceField from "../form/ChoiceField";
import DateField from "../form/DateField";
import TextField from "../form/TextField";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

import LanguageFields from "./LanguageFields";

const FORMATS = ["in_person", "online"];

function DetailTextField({ kind, name, hint }) {
  const { t } = useTranslation();
  return (
    <TextField
      name={`${kind}Interview.${name}`}
      isOptional
      label={t(`interviewsOffice:fields.${name}`)}
      hint={hint}
      maxLength={INTERVIEW_MAX_NAME_LENGTH}
    />
  );
}

/** How the interview was held: a summary row that expands into its fields. */
export default function InterviewDetailsFields({ kind }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const details = useWatch({ name: `${kind}Interview` });
  return (
    <>
      <RowGroup>
        <ListRow
          isCompact
          icon="language"
          aria-expanded={isExpanded}
          title={t(`interviewsOffice:detailsTitles.${kind}`)}
          subtitle={joinDetails(
            details.supervisorName,
            t(`common:languages.${details.language}`),
            details.interpreterName || t("interviewsOffice:noInterpreter"),
            t(`domain:interviewFormats.${details.format}`),
          )}
          trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </RowGroup>
      {isExpanded && (
        <>
          {kind === "supervisor" &&
            SUPERVISOR_FIELDS.map((name) => <DetailTextField key={name} kind={kind} name={name} />)}
          <LanguageFields
            namePrefix={`${kind}Interview.`}
            hint={kind === "worker" && t("interviewsOffice:languageHint")}
          />
          <ChoiceField
            name={`${kind}Interview.format`}
            label={t("interviewsOffice:fields.format")}
            options={FORMATS.map((value) => ({ value, label: t(`domain:interviewFormats.${value}`) }))}
          />
          {details.format === "online" && (
            <DetailTextField kind={kind} name="recordingLocation" hint={t("interviewsOffice:onlineHint")} />
          )}
          <DateField
            name={`${kind}Interview.heldOn`}
            isOptional
            label={t("interviewsOffice:fields.heldOn")}
          />
        </>
      )}
    </>
  );
}
