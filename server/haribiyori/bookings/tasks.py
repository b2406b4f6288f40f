from haribiyori.bookings.transitions import expire_next_request
from haribiyori.jobs import drain_queue


def expire_requests() -> None:
    drain_queue(expire_next_request)
