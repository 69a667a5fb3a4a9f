import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AnswerTag from "../../components/interviews/AnswerTag";
import QuestionText from "../../components/interviews/QuestionText";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import DetailRow from "../../components/ui/DetailRow";
import Notice from "../../components/ui/Notice";
import QueryContent from "../../components/ui/QueryContent";
import RowGroup from "../../components/ui/RowGroup";
import SectionHeading from "../../components/ui/SectionHeading";
import StateMessage from "../../components/ui/StateMessage";
import Typography from "../../components/ui/Typography";
import { INTERVIEW_GROUPS, ITEMS_BY_GROUP } from "../../constants/interviews";
import { spacing } from "../../constants/theme";
import { useMeeting } from "../../hooks/useMeetings";
import { useCurrentUser } from "../../hooks/useSession";
import { formatFullDate } from "../../utils/formatDates";
import { joinDetails } from "../../utils/text";

function InterviewRecord({ kind, interview, isStaff }) {
  const { t } = useTranslation();
  const { supervisorName, supervisorTitle, supervisorDepartment, answers } = interview;

  const renderItem = (item) => (
    <View key={item} style={styles.item}>
      <QuestionText kind={kind} item={item} variant="label" />
      <AnswerTag
        hasProblem={answers[item].hasProblem}
        label={t(answers[item].hasProblem ? "interviews:problem" : "interviews:noProblem")}
      />
      {answers[item].details ? <Typography selectable>{answers[item].details}</Typography> : null}
    </View>
  );

  return (
    <>
      {interview.isShared && <Notice icon="people" message={t("interviewsOffice:shared.hint")} />}
      <RowGroup>
        <DetailRow label={t("dates:date")} value={formatFullDate(interview.heldOn)} />
        {kind === "supervisor" && (
          <DetailRow
            label={t("meetings:attendees.supervisor")}
            value={joinDetails(supervisorName, supervisorTitle, supervisorDepartment)}
          />
        )}
        {interview.interviewerName && (
          <DetailRow label={t("interviews:interviewer")} value={interview.interviewerName} />
        )}
        <DetailRow label={t("common:language")} value={t(`common:languages.${interview.language}`)} />
        {interview.interpreterName ? (
          <DetailRow label={t("interviews:interpreter")} value={interview.interpreterName} />
        ) : null}
        {isStaff && (
          <DetailRow
            label={t("interviewsOffice:fields.format")}
            value={joinDetails(t(`domain:interviewFormats.${interview.format}`), interview.recordingLocation)}
          />
        )}
      </RowGroup>
      {INTERVIEW_GROUPS.map((group) => (
        <Fragment key={group}>
          <SectionHeading title={t(`domain:interviewGroups.${group}`)} />
          <RowGroup>{ITEMS_BY_GROUP[group].map(renderItem)}</RowGroup>
        </Fragment>
      ))}
    </>
  );
}

/** Route params: `meetingId` and the interview's `kind`. */
export default function InterviewDetailScreen({ route }) {
  const { t } = useTranslation();
  const { meetingId, kind } = route.params;
  const isStaff = useCurrentUser().role === "staff";
  const query = useMeeting(meetingId);
  const interview = query.data?.[`${kind}Interview`];
  return (
    <Screen
      title={isStaff ? t(`interviewsOffice:titles.${kind}`) : t("interviews:myAnswers")}
      eyebrow={isStaff && query.data?.workerName}
    >
      <ScrollBody isRefreshable>
        <QueryContent query={query}>
          {() =>
            interview ? (
              <InterviewRecord kind={kind} interview={interview} isStaff={isStaff} />
            ) : (
              <StateMessage icon="clipboard" message={t("interviews:noRecord")} />
            )
          }
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.sm, paddingVertical: spacing.md } });
