from haribiyori.accounts.models import Locale
from haribiyori.mail.service import MailText

UNREAD_REPLY_MAIL = {
    Locale.JA: MailText(
        subject="新しいメッセージが届いています",
        body=(
            "{clinic_name}からメッセージが届いています。\n\n"
            "内容は、アプリの「チャット」からご確認ください。\n"
        ),
    ),
    Locale.EN: MailText(
        subject="You have a new message",
        body="{clinic_name} has sent you a message.\n\nOpen Chat in the app to read it.\n",
    ),
}
