from radstand.language import Language
from radstand.mail.service import MailContent


def build_invitation_mail(organization_name: str, language: Language) -> MailContent:
    if language is Language.GERMAN:
        return MailContent(
            subject="Deine Einladung zu einem Fuhrpark bei Radstand",
            introduction=f"„{organization_name}“ lädt dich in den Fuhrpark ein. Melde dich in der "
            "Radstand-App mit dieser E-Mail-Adresse an. Die Einladung wartet in deiner Garage.",
            footer="Du brauchst dafür kein Abo, und deine privaten Fahrzeuge bleiben privat. "
            "Du kennst den Absender nicht? Dann kannst du diese E-Mail ignorieren.",
        )
    return MailContent(
        subject="Your invitation to a fleet on Radstand",
        introduction=f"“{organization_name}” invites you to its fleet. Sign in to the Radstand "
        "app with this e-mail address. The invitation is waiting in your Garage.",
        footer="You don't need a plan, and your personal vehicles stay private. "
        "If you don't know the sender, you can ignore this e-mail.",
    )
