from radstand.auth.models import CodePurpose
from radstand.language import Language
from radstand.mail.service import MailContent

CODE_MAILS = {
    (CodePurpose.SIGN_IN, Language.GERMAN): MailContent(
        subject="Dein Anmeldecode für Radstand",
        introduction="Mit diesem Code meldest du dich bei Radstand an:",
        footer="Der Code gilt 10 Minuten. Du hast ihn nicht angefordert? "
        "Dann kannst du diese E-Mail ignorieren.",
    ),
    (CodePurpose.SIGN_IN, Language.ENGLISH): MailContent(
        subject="Your Radstand sign-in code",
        introduction="Use this code to sign in to Radstand:",
        footer="The code is valid for 10 minutes. "
        "If you didn't ask for it, you can ignore this e-mail.",
    ),
}
