from enum import StrEnum, auto


class Store(StrEnum):
    APP_STORE = auto()
    GOOGLE_PLAY = auto()
