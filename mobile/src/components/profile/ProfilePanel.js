import { useTranslation } from "react-i18next";

import { showMenu, useAsyncAction } from "../../hooks/useFeedback";
import { chooseProfilePhoto, removeProfilePhoto, useProfilePhotoId } from "../../hooks/useProfilePhoto";
import { joinDetails } from "../../utils/text";
import SyncTag from "../outbox/SyncTag";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import HeroPanel from "../ui/HeroPanel";
import Row from "../ui/Row";
import TitleBlock from "../ui/TitleBlock";

export default function ProfilePanel({ user }) {
  const { t } = useTranslation();
  const photoId = useProfilePhotoId(user.id);
  const [choosePhoto, isUploading] = useAsyncAction(() => chooseProfilePhoto(user.id));
  const showPhotoMenu = () =>
    showMenu({
      title: t("profile:photo.title"),
      items: [
        { icon: "camera", label: t("profile:photo.choose"), onPress: choosePhoto },
        {
          icon: "trash",
          tone: "danger",
          label: t("profile:photo.remove"),
          onPress: () => removeProfilePhoto(photoId),
        },
      ],
    });

  return (
    <HeroPanel>
      <Row isSpread>
        <Avatar name={user.displayName} userId={user.id} size={80} isOnPrimary />
        <Button
          variant="onPrimary"
          icon="camera"
          label={t("profile:photo.title")}
          isBusy={isUploading}
          onPress={photoId ? showPhotoMenu : choosePhoto}
        />
      </Row>
      <Row isWrapping>
        <TitleBlock
          isOnPrimary
          titleVariant="pageTitle"
          title={user.displayName}
          subtitle={joinDetails(t(`common:roles.${user.role}`), user.orgName)}
        />
        <SyncTag record={user} />
      </Row>
    </HeroPanel>
  );
}
