from radstand.auth.models import CodePurpose
from radstand.language import Language
from radstand.mail.service import MailContent

GERMAN_FOOTER = (
    "Der Code gilt 10 Minuten. Du hast ihn nicht angefordert? "
    "Dann kannst du diese E-Mail ignorieren."
)
ENGLISH_FOOTER = (
    "The code is valid for 10 minutes. If you didn't ask for it, you can ignore this e-mail."
)

CODE_MAILS = {
    (CodePurpose.SIGN_IN, Language.GERMAN): MailContent(
        subject="Dein Anmeldecode für Radstand",
        introduction="Mit diesem Code meldest du dich bei Radstand an:",
        footer=GERMAN_FOOTER,
    ),
    (CodePurpose.SIGN_IN, Language.ENGLISH): MailContent(
        subject="Your Radstand sign-in code",
        introduction="Use this code to sign in to Radstand:",
        footer=ENGLISH_FOOTER,
    ),
    (CodePurpose.EMAIL_CHANGE, Language.GERMAN): MailContent(
        subject="Bestätige deine neue E-Mail-Adresse für Radstand",
        introduction="Mit diesem Code stellst du dein Radstand-Konto auf diese Adresse um:",
        footer=GERMAN_FOOTER,
    ),
    (CodePurpose.EMAIL_CHANGE, Language.ENGLISH): MailContent(
        subject="Confirm your new e-mail address for Radstand",
        introduction="Use this code to move your Radstand account to this address:",
        footer=ENGLISH_FOOTER,
    ),
}
