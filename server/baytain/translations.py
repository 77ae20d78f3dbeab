"""Text that the server sends outside the app: e-mail, SMS and push."""

from dataclasses import dataclass

from baytain.models.accounts import Language


@dataclass(frozen=True, kw_only=True)
class TranslatedText:
    """One str.format template for each Language."""

    en: str
    ar: str
    ur: str

    def format_text(self, language: Language, **parameters: str | int) -> str:
        templates = {Language.ENGLISH: self.en, Language.ARABIC: self.ar, Language.URDU: self.ur}
        return templates[language].format(**parameters)
