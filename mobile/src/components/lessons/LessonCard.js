import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { spacing } from "../../constants/theme";
import { useLessonPhase } from "../../hooks/useLessonClock";
import { useCurrentUser } from "../../hooks/useSession";
import { formatLessonTime, getLessonTitle } from "../../utils/lessons";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";
import Touchable from "../ui/Touchable";

import LessonActions, { hasLessonActions } from "./LessonActions";
import LessonTags from "./LessonTags";

export default function LessonCard({ lesson }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const phase = useLessonPhase(lesson);
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate("LessonDetail", { lessonId: lesson.id })}
        style={styles.summary}
      >
        <Row>
          <IconTile icon="school" tone="japanese" />
          <TitleBlock
            title={getLessonTitle(lesson)}
            subtitle={[formatLessonTime(lesson), lesson.teacherName].filter(Boolean).join("\n")}
          />
          <Icon name="chevron-forward" size={18} />
        </Row>
        <LessonTags lesson={lesson} phase={phase} />
      </Touchable>
      {hasLessonActions(lesson, phase, user) && <LessonActions lesson={lesson} phase={phase} />}
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md } });
