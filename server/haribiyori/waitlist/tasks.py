from haribiyori.jobs import drain_queue, run_transaction
from haribiyori.waitlist import service
from haribiyori.waitlist.notices import process_changed_entries


def notify_waiting_patients() -> None:
    drain_queue(process_changed_entries)


def delete_past_waitlist_entries() -> None:
    run_transaction(service.delete_past_entries)
