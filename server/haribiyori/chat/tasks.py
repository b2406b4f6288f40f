from haribiyori.chat.notices import mail_next_unread_reply
from haribiyori.jobs import drain_queue


def mail_unread_replies() -> None:
    drain_queue(mail_next_unread_reply)
