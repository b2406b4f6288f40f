import re

from sqlalchemy import select

from haribiyori.mail.models import OutboxMail


class Outbox:
    """Reads the mail that waits for the worker."""

    def __init__(self, execute_sql):
        self.execute_sql = execute_sql

    async def list_mails(self, recipient):
        statement = select(OutboxMail).where(OutboxMail.recipient == recipient)
        result = await self.execute_sql(statement.order_by(OutboxMail.created_at))
        return result.scalars().all()

    async def list_subjects(self, recipient):
        return [mail.subject for mail in await self.list_mails(recipient)]

    async def read_latest_code(self, recipient):
        mails = await self.list_mails(recipient)
        return re.search(r"^\d{6}$", mails[-1].body, re.MULTILINE).group()
