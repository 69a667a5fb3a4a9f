import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { showToast } from "../../hooks/useFeedback";
import { cancelEnrollment, enrollInLesson } from "../../hooks/useLessons";
import { useCurrentUser } from "../../hooks/useSession";
import { getLessonTitle } from "../../utils/lessons";
import Button from "../ui/Button";
import ButtonRow from "../ui/ButtonRow";

export function hasLessonActions(lesson, phase, user) {
  const isMember = user.role === "worker" || lesson.teacherId === user.id;
  return isMember && Boolean(lesson.videoRoomId) && (phase === "upcoming" || phase === "open");
}

/** Reserve, cancel and Join. Render it only if hasLessonActions is true. */
export default function LessonActions({ lesson, phase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const enrollment = lesson.enrollments.find(({ workerId }) => workerId === user.id);
  const needsEnrollment = user.role === "worker" && !enrollment;

  async function reserveLesson() {
    await enrollInLesson(lesson);
    showToast(t("lessons:reservedToast"));
  }

  async function joinLesson() {
    if (needsEnrollment) await enrollInLesson(lesson);
    navigation.navigate("Room", { roomId: lesson.videoRoomId, title: getLessonTitle(lesson) });
  }

  if (needsEnrollment && phase === "upcoming") {
    return <Button variant="tonal" icon="bookmark" label={t("lessons:reserve")} onPress={reserveLesson} />;
  }
  return (
    <ButtonRow>
      {enrollment && !enrollment.attendedAt && (
        <Button variant="outline" label={t("lessons:cancelSeat")} onPress={() => cancelEnrollment(lesson)} />
      )}
      <Button icon="videocam" label={t("rooms:join")} disabled={phase !== "open"} onPress={joinLesson} />
    </ButtonRow>
  );
}
