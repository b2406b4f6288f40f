from haribiyori.jobs import drain_queue, run_transaction
from haribiyori.waitlist.notices import delete_past_entries, process_changed_entries


def notify_waiting_patients() -> None:
    drain_queue(process_changed_entries)
    run_transaction(delete_past_entries)
