from radstand.language import Language
from radstand.mail.service import MailContent


def build_email_change_notice(
    new_email: str, contact_email: str, language: Language
) -> MailContent:
    if language is Language.GERMAN:
        return MailContent(
            subject="Deine E-Mail-Adresse bei Radstand wurde geändert",
            introduction=f"Dein Radstand-Konto verwendet jetzt die Adresse {new_email}. "
            "Alle anderen Geräte wurden abgemeldet.",
            footer=f"Das warst nicht du? Dann schreib uns sofort an {contact_email}.",
        )
    return MailContent(
        subject="Your Radstand e-mail address was changed",
        introduction=f"Your Radstand account now uses the address {new_email}. "
        "All other devices have been signed out.",
        footer=f"If this wasn't you, write to us at once at {contact_email}.",
    )
