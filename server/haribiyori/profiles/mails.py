from haribiyori.accounts.models import Locale
from haribiyori.mail.service import MailText

EMAIL_CHANGED_MAIL = {
    Locale.JA: MailText(
        subject="メールアドレスが変更されました",
        body=(
            "はり日和にご登録のメールアドレスが変更されました。\n"
            "今後、このアドレスでログインすることはできず、お知らせも届きません。\n"
        ),
    ),
    Locale.EN: MailText(
        subject="Your e-mail was changed",
        body=(
            "The e-mail of your Haribiyori account was changed.\n"
            "This address no longer signs in or receives notices.\n"
        ),
    ),
}
