from haribiyori.accounts.codes import CodeType
from haribiyori.accounts.models import CodePurpose, Locale
from haribiyori.mail.service import MailText

DELETION_CODE = CodeType(
    purpose=CodePurpose.DELETE_ACCOUNT,
    field_name="deletionCode",
    mail_template={
        Locale.JA: MailText(
            subject="アカウント削除の確認コード",
            body=(
                "アカウントを削除するには、削除ページで次のコードを入力してください。\n\n{code}\n\n"
                "有効期限は{minutes}分です。削除すると元に戻せません。\n"
                "お心当たりのない場合は、このメールを破棄してください。\n"
                "アカウントは削除されません。\n"
            ),
        ),
        Locale.EN: MailText(
            subject="Confirm the deletion of your account",
            body=(
                "Enter this code on the deletion page to delete your account:\n\n{code}\n\n"
                "It is valid for {minutes} minutes. Deletion cannot be undone.\n"
                "If you did not ask for it, ignore this mail and your account stays.\n"
            ),
        ),
    },
)
