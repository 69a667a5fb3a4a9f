import { useTranslation } from "react-i18next";

import { useCountdownText } from "../../hooks/useLessonClock";
import { useCurrentUser } from "../../hooks/useSession";
import SyncTag from "../outbox/SyncTag";
import Row from "../ui/Row";
import Tag from "../ui/Tag";

const PHASE_TAGS = {
  open: { icon: "videocam", tone: "success" },
  ended: { icon: "checkmark-done", tone: "neutral" },
  cancelled: { icon: "close-circle", tone: "danger" },
};

function CountdownTag({ lesson }) {
  return <Tag icon="time" label={useCountdownText(lesson)} />;
}

function EnrollmentTag({ lesson, phase }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const attendeeCount = lesson.enrollments.filter((enrollment) => enrollment.attendedAt).length;
  if (phase === "ended" && user.role !== "worker") {
    const label = t("lessonsOffice:attendeeCount", {
      attended: attendeeCount,
      total: lesson.enrollmentCount,
    });
    return <Tag icon="people" label={label} />;
  }
  if (phase === "ended") {
    return attendeeCount > 0 && <Tag icon="checkmark-circle" tone="success" label={t("lessons:attended")} />;
  }
  if (lesson.workerIds.includes(user.id)) {
    return <Tag icon="checkmark-circle" tone="success" label={t("lessons:reserved")} />;
  }
  const freeCount = lesson.capacity - lesson.enrollmentCount;
  if (freeCount === 0) return <Tag icon="people" tone="warning" label={t("lessons:noSeats")} />;
  return <Tag icon="people" tone="neutral" label={t("lessons:seatsLeft", { count: freeCount })} />;
}

export default function LessonTags({ lesson, phase }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" isWrapping>
      {phase === "upcoming" ? (
        <CountdownTag lesson={lesson} />
      ) : (
        <Tag {...PHASE_TAGS[phase]} label={t(`lessons:phases.${phase}`)} />
      )}
      {phase !== "cancelled" && <EnrollmentTag lesson={lesson} phase={phase} />}
      {!lesson.teacherId && <Tag icon="warning" tone="warning" label={t("lessons:noTeacher")} />}
      <SyncTag record={lesson} />
    </Row>
  );
}
