import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import AttachmentSection from "../../components/attachments/AttachmentSection";
import MenuButton from "../../components/layout/MenuButton";
import QueryGate from "../../components/layout/QueryGate";
import Screen from "../../components/layout/Screen";
import ScrollBody from "../../components/layout/ScrollBody";
import EnrollmentSection from "../../components/lessons/EnrollmentSection";
import LessonActions, { hasLessonActions } from "../../components/lessons/LessonActions";
import LessonTags from "../../components/lessons/LessonTags";
import FailedChanges from "../../components/outbox/FailedChanges";
import DetailRow from "../../components/ui/DetailRow";
import QueryStatus from "../../components/ui/QueryStatus";
import RowGroup from "../../components/ui/RowGroup";
import SummaryCard from "../../components/ui/SummaryCard";
import Typography from "../../components/ui/Typography";
import { useLessonPhase } from "../../hooks/useLessonClock";
import { cancelLesson, useLesson } from "../../hooks/useLessons";
import { useCurrentUser } from "../../hooks/useSession";
import { formatLessonTime, getLessonTitle } from "../../utils/lessons";
import { joinDetails } from "../../utils/text";

function LessonMenuButton({ lesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buildCancelItem = (label, includesLaterWeeks) => ({
    label,
    icon: "close-circle",
    tone: "danger",
    onPress: () => cancelLesson(lesson, { includesLaterWeeks }),
  });
  const items = [
    {
      label: t("lessonsOffice:edit"),
      icon: "create",
      onPress: () => navigation.navigate("LessonForm", { lessonId: lesson.id }),
    },
    buildCancelItem(t("lessonsOffice:cancel.single"), false),
    lesson.seriesId && buildCancelItem(t("lessonsOffice:cancel.series"), true),
  ];
  return <MenuButton title={getLessonTitle(lesson)} items={items} />;
}

function LessonDetail({ lesson, query }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const phase = useLessonPhase(lesson);
  const isEditable = user.role === "staff" && (phase === "upcoming" || phase === "open");
  return (
    <Screen
      title={t("lessons:detail")}
      headerAction={isEditable && <LessonMenuButton lesson={lesson} />}
      footer={hasLessonActions(lesson, phase, user) && <LessonActions lesson={lesson} phase={phase} />}
    >
      <ScrollBody isRefreshable>
        <QueryStatus query={query} />
        <FailedChanges recordId={lesson.id} />
        <SummaryCard
          icon="school"
          tone="japanese"
          title={getLessonTitle(lesson)}
          subtitle={joinDetails(t("tasks:formats.video"), lesson.seriesId && t("lessons:weekly"))}
        >
          <LessonTags lesson={lesson} phase={phase} />
          {lesson.notes ? <Typography selectable>{lesson.notes}</Typography> : null}
        </SummaryCard>
        <RowGroup>
          <DetailRow
            icon="time-outline"
            label={t("tasks:fields.scheduledAt")}
            value={formatLessonTime(lesson)}
          />
          <DetailRow icon="person-outline" label={t("lessons:teacher")} value={lesson.teacherName} />
        </RowGroup>
        {user.role !== "worker" && <EnrollmentSection lesson={lesson} phase={phase} />}
        <AttachmentSection
          parentType="lesson"
          parentId={lesson.id}
          canEdit={user.role !== "worker"}
          kinds={["image", "document", "video"]}
        />
      </ScrollBody>
    </Screen>
  );
}

export default function LessonDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useLesson(route.params.lessonId);
  return (
    <QueryGate query={query} title={t("lessons:detail")}>
      {(lesson) => <LessonDetail lesson={lesson} query={query} />}
    </QueryGate>
  );
}
