from haribiyori.jobs import drain_queue
from haribiyori.mail.delivery import deliver_next_mail


def deliver_mail() -> None:
    drain_queue(deliver_next_mail)
