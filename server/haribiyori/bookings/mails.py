from haribiyori.accounts.models import Locale
from haribiyori.mail.service import MailText

CONFIRMED_MAIL = {
    Locale.JA: MailText(
        subject="ご予約が確定しました",
        body=(
            "次のご予約が確定しました。\n\n{clinic_name}\n{start}\n\n"
            "変更・キャンセルは、開始時刻までアプリから行えます。\n"
        ),
    ),
    Locale.EN: MailText(
        subject="Your booking is confirmed",
        body=(
            "The clinic has confirmed your booking.\n\n{clinic_name}\n{start}\n\n"
            "You can change or cancel it in the app until it starts.\n"
        ),
    ),
}

DECLINED_MAIL = {
    Locale.JA: MailText(
        subject="ご予約をお受けできませんでした",
        body=(
            "申し訳ございません。次のご予約は、鍼灸院の都合によりキャンセルとなりました。\n\n"
            "{clinic_name}\n{start}\n\nアプリから別の日時をお選びください。\n"
        ),
    ),
    Locale.EN: MailText(
        subject="Your booking was declined",
        body=(
            "We are sorry: the clinic cannot take this booking.\n\n{clinic_name}\n{start}\n\n"
            "You can choose another time in the app.\n"
        ),
    ),
}

EXPIRED_MAIL = {
    Locale.JA: MailText(
        subject="予約リクエストの期限が切れました",
        body=(
            "開始時刻までに鍼灸院から返答がなかったため、次のリクエストを取り消しました。\n\n"
            "{clinic_name}\n{start}\n\nアプリから別の日時をお選びください。\n"
        ),
    ),
    Locale.EN: MailText(
        subject="Your booking request has expired",
        body=(
            "The clinic did not answer this request before its start time.\n\n"
            "{clinic_name}\n{start}\n\nYou can choose another time in the app.\n"
        ),
    ),
}
