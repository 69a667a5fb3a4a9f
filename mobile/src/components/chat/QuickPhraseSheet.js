import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../constants/theme";
import { FALLBACK_LANGUAGE } from "../../i18n/languages";
import FilterBar from "../ui/FilterBar";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import Sheet from "../ui/Sheet";

export default function QuickPhraseSheet({ onChoose, onClose }) {
  const { t } = useTranslation();
  // English defines the set of phrases, so that a missing translation cannot hide one.
  const phrasesByGroup = t("domain:quickPhrases", { lng: FALLBACK_LANGUAGE, returnObjects: true });
  const groups = Object.keys(phrasesByGroup);
  const [group, setGroup] = useState(groups[0]);
  const groupOptions = groups.map((value) => ({ value, label: t(`chat:phrases.groups.${value}`) }));
  const phraseKeys = Object.keys(phrasesByGroup[group]).map((name) => `${group}.${name}`);
  return (
    <Sheet isVisible isFullHeight title={t("chat:phrases.title")} onClose={onClose}>
      <View>
        <FilterBar options={groupOptions} value={group} onChange={setGroup} />
      </View>
      <ScrollView key={group} contentContainerStyle={styles.content}>
        <Notice icon="language" message={t("chat:phrases.hint")} />
        <RowGroup>
          {phraseKeys.map((phraseKey) => (
            <ListRow
              key={phraseKey}
              isCompact
              title={t(`domain:quickPhrases.${phraseKey}`)}
              trailing={<Icon name="send" size={18} color="primary" />}
              onPress={() => onChoose(phraseKey)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
