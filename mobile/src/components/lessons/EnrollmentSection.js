import { useTranslation } from "react-i18next";

import { toJapanTime } from "../../utils/dates";
import Avatar from "../ui/Avatar";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import SectionHeading from "../ui/SectionHeading";
import Tag from "../ui/Tag";

/** Who reserved and who came, for the teacher and staff. */
export default function EnrollmentSection({ lesson, phase }) {
  const { t } = useTranslation();

  function renderAttendance({ attendedAt }) {
    if (attendedAt) {
      const label = t("lessonsOffice:joinedAt", { time: toJapanTime(attendedAt) });
      return <Tag icon="checkmark-circle" tone="success" label={label} />;
    }
    return phase === "ended" ? (
      <Tag icon="remove-circle" tone="warning" label={t("lessonsOffice:absent")} />
    ) : (
      <Tag icon="bookmark" label={t("lessons:reserved")} />
    );
  }

  return (
    <>
      <SectionHeading
        title={t("lessonsOffice:enrollments", { total: lesson.enrollmentCount, capacity: lesson.capacity })}
      />
      {lesson.enrollments.length === 0 ? (
        <Notice tone="neutral" icon="people" message={t("lessonsOffice:noEnrollments")} />
      ) : (
        <RowGroup>
          {lesson.enrollments.map((enrollment) => (
            <ListRow
              key={enrollment.workerId}
              isCompact
              leading={<Avatar name={enrollment.workerName} size={36} />}
              title={enrollment.workerName}
              trailing={renderAttendance(enrollment)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
