from otonari.core.i18n import Language
from otonari.core.schemas import UNSET, UpdateSchema


class AccountUpdate(UpdateSchema):
    language: Language = UNSET
