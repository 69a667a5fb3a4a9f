import pick from "lodash/pick";
import { useTranslation } from "react-i18next";

import DateTimeField from "../../components/form/DateTimeField";
import FormScreen from "../../components/form/FormScreen";
import TextField from "../../components/form/TextField";
import QueryGate from "../../components/layout/QueryGate";
import TeacherField from "../../components/lessons/TeacherField";
import Notice from "../../components/ui/Notice";
import { MAX_VIDEO_PARTICIPANT_COUNT } from "../../constants/calls";
import { createLesson, updateLesson, useLesson } from "../../hooks/useLessons";
import { useRecordForm, useSnapshot } from "../../hooks/useRecordForm";
import { useCurrentUser } from "../../hooks/useSession";
import { addDaysToDate, buildJapanDateTime, getJapanToday } from "../../utils/dates";

function LessonForm({ currentLesson }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const lesson = useSnapshot(currentLesson);
  const newValues = {
    title: null,
    startsAt: buildJapanDateTime(addDaysToDate(getJapanToday(), 1), "19:00"),
    durationMin: 45,
    teacherId: user.id,
    teacherName: user.displayName,
    capacity: MAX_VIDEO_PARTICIPANT_COUNT - 1,
    notes: "",
  };
  const form = useRecordForm({
    schemaName: "LessonCreate",
    defaultValues: lesson ? pick(lesson, Object.keys(newValues)) : { ...newValues, weekCount: 1 },
    getRequiredFields: () => ["weekCount"],
    onSave: (values, formContext) =>
      lesson ? updateLesson(lesson, values, formContext) : createLesson(values, formContext),
  });

  return (
    <FormScreen
      form={form}
      title={t(lesson ? "lessonsOffice:edit" : "lessonsOffice:new")}
      audience={t("lessonsOffice:audience")}
    >
      {lesson?.seriesId && <Notice icon="repeat" message={t("lessonsOffice:editsOneWeek")} />}
      <TextField
        name="title"
        isOptional
        label={t("lessonsOffice:fields.title")}
        placeholder={t("domain:lessonDefaultTitle")}
      />
      <DateTimeField name="startsAt" label={t("tasks:fields.scheduledAt")} />
      <TextField name="durationMin" inputMode="numeric" label={t("lessonsOffice:fields.durationMin")} />
      {!lesson && (
        <TextField
          name="weekCount"
          inputMode="numeric"
          label={t("lessonsOffice:fields.weekCount")}
          hint={t("lessonsOffice:weekCountHint")}
        />
      )}
      <TeacherField />
      <TextField
        name="capacity"
        inputMode="numeric"
        label={t("lessonsOffice:fields.capacity")}
        hint={t("lessonsOffice:capacityHint", { videoLimit: MAX_VIDEO_PARTICIPANT_COUNT })}
      />
      <TextField name="notes" multiline isOptional label={t("lessonsOffice:fields.notes")} />
    </FormScreen>
  );
}

/** Route params: `lessonId` to edit a lesson. */
export default function LessonFormScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryGate skeletonShape="form" query={useLesson(route.params?.lessonId)} title={t("lessonsOffice:edit")}>
      {(lesson) => <LessonForm currentLesson={lesson} />}
    </QueryGate>
  );
}
