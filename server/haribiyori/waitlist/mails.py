from haribiyori.accounts.models import Locale
from haribiyori.mail.service import MailText

TIME_OPENED_MAIL = {
    Locale.JA: MailText(
        subject="キャンセル待ちの日に空きが出ました",
        body=(
            "キャンセル待ちにご登録の日に、空きが出ました。\n\n{clinic_name}\n{date}\n\n"
            "アプリの「予約」タブを開き、「キャンセル待ち」から時間をお選びください。\n"
            "枠のお取り置きはしておりません。ご予約は先着順です。\n"
        ),
    ),
    Locale.EN: MailText(
        subject="A time has opened",
        body=(
            "A time has opened on the day that you are waiting for.\n\n{clinic_name}\n{date}\n\n"
            "In the app, open Bookings and choose the day under Waitlist.\n"
            "The time is not held for you: it goes to whoever books first.\n"
        ),
    ),
}
