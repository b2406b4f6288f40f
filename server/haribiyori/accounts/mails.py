from haribiyori.accounts.codes import CodeType
from haribiyori.accounts.models import CodePurpose, Locale
from haribiyori.mail.service import MailText

VERIFICATION_CODE = CodeType(
    purpose=CodePurpose.VERIFY_EMAIL,
    field_name="verificationCode",
    mail_template={
        Locale.JA: MailText(
            subject="メールアドレスの確認コード",
            body=(
                "はり日和をご利用いただきありがとうございます。\n"
                "アプリで次の確認コードを入力してください。\n\n{code}\n\n"
                "有効期限は{minutes}分です。\n"
                "お心当たりのない場合は、このメールを破棄してください。\n"
            ),
        ),
        Locale.EN: MailText(
            subject="Verify your e-mail",
            body=(
                "Enter this verification code in the Haribiyori app:\n\n{code}\n\n"
                "It is valid for {minutes} minutes.\n"
                "If you did not ask for it, you can ignore this mail.\n"
            ),
        ),
    },
)

RESET_CODE = CodeType(
    purpose=CodePurpose.RESET_PASSWORD,
    field_name="resetCode",
    mail_template={
        Locale.JA: MailText(
            subject="パスワード再設定コード",
            body=(
                "パスワードを再設定するには、アプリで次のコードを入力してください。\n\n{code}\n\n"
                "有効期限は{minutes}分です。\n"
                "お心当たりのない場合は、このメールを破棄してください。\n"
                "パスワードは変更されません。\n"
            ),
        ),
        Locale.EN: MailText(
            subject="Reset your password",
            body=(
                "Enter this code in the Haribiyori app to reset your password:\n\n{code}\n\n"
                "It is valid for {minutes} minutes.\n"
                "If you did not ask for it, ignore this mail and your password stays.\n"
            ),
        ),
    },
)
