from haribiyori.deletion.service import purge_next_account
from haribiyori.jobs import drain_queue


def purge_deleted_accounts() -> None:
    drain_queue(purge_next_account)
