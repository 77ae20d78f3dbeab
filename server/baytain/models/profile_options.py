from enum import StrEnum, auto


class Gender(StrEnum):
    MALE = auto()
    FEMALE = auto()

    @property
    def opposite(self) -> "Gender":
        return Gender.FEMALE if self is Gender.MALE else Gender.MALE


class Sect(StrEnum):
    SUNNI = auto()
    SHIA = auto()
    IBADI = auto()
    JUST_MUSLIM = auto()
    OTHER = auto()
    UNDISCLOSED = auto()


class Prayer(StrEnum):
    ALWAYS = auto()
    USUALLY = auto()
    SOMETIMES = auto()
    RARELY = auto()


class MaritalHistory(StrEnum):
    NEVER = auto()
    DIVORCED = auto()
    WIDOWED = auto()


class Hijab(StrEnum):
    HIJAB = auto()
    NIQAB = auto()
    DUPATTA_OR_CHADOR = auto()
    SOMETIMES = auto()
    NONE = auto()
    UNDISCLOSED = auto()


class Beard(StrEnum):
    FULL = auto()
    TRIMMED = auto()
    STUBBLE_OR_MOUSTACHE = auto()
    NONE = auto()
    UNDISCLOSED = auto()


class PhotoVisibility(StrEnum):
    ALL = auto()
    ACCEPTED = auto()
    REQUEST = auto()
