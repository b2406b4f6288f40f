from haribiyori.jobs import drain_queue, run_transaction
from haribiyori.media.cleanup import delete_next_expired_media, mark_unattached_media


def delete_unattached_media() -> None:
    run_transaction(mark_unattached_media)
    drain_queue(delete_next_expired_media)
