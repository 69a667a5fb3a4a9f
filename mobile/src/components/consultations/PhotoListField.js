import { Image } from "expo-image";
import unionBy from "lodash/unionBy";
import without from "lodash/without";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radii } from "../../constants/theme";
import { useField } from "../../hooks/useField";
import { chooseFiles } from "../../hooks/useFiles";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";

/** The field's value is a list of local image files, which the form uploads after it saves. */
export default function PhotoListField({ name }) {
  const { t } = useTranslation();
  const { value: photos, onChange } = useField(name);

  async function addPhotos() {
    onChange(unionBy(photos, await chooseFiles({ kinds: ["image"], isMultiple: true }), "uri"));
  }

  return (
    <>
      {photos.map((photo) => (
        <Row key={photo.uri}>
          <Image source={photo.uri} alt={photo.name} style={styles.thumbnail} />
          <TitleBlock titleVariant="body" title={photo.name} />
          <IconButton
            icon="trash-outline"
            label={t("help:removePhoto")}
            onPress={() => onChange(without(photos, photo))}
          />
        </Row>
      ))}
      <Button variant="tonal" icon="camera" label={t("help:addPhoto")} onPress={addPhotos} />
    </>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56, borderRadius: radii.tile } });
