from haribiyori.jobs import drain_queue
from haribiyori.slots import publishing


def delete_past_slots() -> None:
    drain_queue(publishing.delete_past_slots)
